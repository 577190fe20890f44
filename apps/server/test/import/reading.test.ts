import { utils } from '@e965/xlsx';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { readAges, readGender } from '../../src/import/reading/audience';
import { readNumber } from '../../src/import/reading/numbers';
import { readFile } from '../../src/import/reading/readFile';
import { csv, xlsx, yml } from './files';

const read = (file, ...choices) => readFile(file, choices);
const goods = async (file) => {
  const { items, errors } = await read(file);
  return { errors, items: items.map((item) => ({ ...item, row: 0 })) };
};

const LINES = [
  'Артикул,Наименование,Цена,Остаток',
  '007,Кукла Алёнка,1299.5,3',
  'A-2,"Мяч, синий",99,0',
];
const TEXT = LINES.join('\n');

test('a clean file is read to the kopeck, with its SKUs as text', async () => {
  expect((await read(csv(TEXT))).items).toMatchObject([
    {
      row: 2,
      sku: '007',
      product: { title: 'Кукла Алёнка' },
      variant: { price: 1299_50 },
      stock: { qty: 3 },
    },
    {
      row: 3,
      sku: 'A-2',
      product: { title: 'Мяч, синий' },
      variant: { price: 99_00 },
      stock: { qty: 0 },
    },
  ]);
});

test.each([
  ['case 30: UTF-8 with a BOM', csv(`\ufeff${TEXT}`)],
  ['case 30: windows-1251', iconv.encode(TEXT, 'win1251')],
  [
    'Unicode text',
    iconv.encode(
      'Артикул\tНаименование\tЦена\tОстаток\r\n007\tКукла Алёнка\t1299,5\t3\r\nA-2\tМяч, синий\t99\t0',
      'utf16'
    ),
  ],
  ['letters decomposed', csv(TEXT.normalize('NFD'))],
  ['a row of totals', csv(TEXT, 'Итого:,,,3')],
  [
    'headings, subtotals, a repeated header and a remark',
    csv(LINES[0], 'Куклы,,,', LINES[1], ',Итого,,3', LINES[0], ',Мячи,,', LINES[2], ',До 1 мая'),
  ],
  ['an end-of-file mark', csv(TEXT, '\x1a')],
  ['spaces after quotes', csv(LINES[0], '"007" ,Кукла Алёнка,1299.5,3', 'A-2,"Мяч, синий" ,99,0')],
  ['a price header with VAT', csv(TEXT.replace('Цена', '"Цена, руб. (с НДС)"'))],
  ['old Mac line ends', csv(LINES.join('\r'))],
  [
    'spaces after separators',
    csv(LINES[0], '007, Кукла Алёнка, 1299.5, 3', 'A-2, "Мяч, синий", 99, 0'),
  ],
  [
    'case 29: a title, semicolons, empty rows, units and another case',
    csv(
      'sep=;',
      'Прайс-лист "Весна", март',
      '',
      'АРТИКУЛ ;название;Цена, руб.;Остаток (шт);',
      '="007";Кукла\u00a0Алёнка;1\u00a0299,50;3,0;',
      ';;;;',
      'A-2;Мяч, синий;99 ₽;0;',
      ''
    ),
  ],
  [
    'XLSX with a padded code and a computed price',
    xlsx(
      [
        ['Прайс'],
        [],
        LINES[0].split(','),
        [7, 'Кукла Алёнка', 1299.4996, 3],
        ['A-2', 'Мяч, синий', 99.00000000000001, 0],
      ],
      (sheet) => {
        sheet.A4.z = '000';
        sheet.C4.z = '#,##0.00';
      }
    ),
  ],
])('%s gives the same rows', async (_, file) => {
  expect(await goods(file)).toEqual(await goods(csv(TEXT)));
});

test.each([
  ['case 29', '1;Мяч;по запросу', /price: "по запросу" is not a number/],
  ['a zero price', '1;Мяч;0', /price.*above 0/],
  ['an ambiguous number', '1;Мяч;1,299', /may mean 1299 or 1.299/],
  ['a third decimal', '1;Мяч;1299.999', /two decimals/],
  ['a rounded SKU', '4,60123E+12;Мяч;5', /rounded/],
  ['a spreadsheet error', '1;#Н/Д;5', /spreadsheet error/],
  ['a stray separator', '1;Мяч;красный;5', /More cells/],
  ['no SKU', ';Мяч;5', /sku: it is missing/],
])('%s is an error of its own row', async (_, line, message) => {
  const { items, errors } = await read(
    csv('Прайс', '', 'sku;title;price', '9;"Две\nстроки";5', line)
  );
  expect(items).toHaveLength(1);
  expect(errors).toEqual([{ row: 5, message: expect.stringMatching(message) }]);
});

test.each([
  ['an empty file', csv(''), /empty/, 0],
  ['a header alone', csv('sku,price'), /no goods/, 0],
  ['no header', csv('a,b', '1,2'), /No header row/, 0],
  ['a column twice', csv('sku,price,Price', '1,2,3'), /Two columns/, 1],
  ['an open quote', csv('sku,title,price', '1,"Мяч,5', '2,Юла,6'), /quote/, 2],
  ['an open quote before another', csv('sku,title,price', '1,"Мяч,5', '2,"Юла",6'), /quote/, 2],
  ['too many columns', csv(`sku,price${',x'.repeat(600)}`, '1,2'), /500 columns/, 0],
  ['a cut workbook', xlsx([['sku']]).subarray(0, 900), /not a whole XLSX/, 0],
  ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /Save it as XLSX/, 0],
  [
    'two sheets of goods',
    xlsx(
      [
        ['sku', 'qty'],
        [1, 2],
      ],
      (sheet, book) => utils.book_append_sheet(book, sheet, 'Ещё')
    ),
    /"Прайс", "Ещё"/,
    0,
  ],
  ['other XML', csv('<rss/>'), /not a Yandex Market feed/, 1],
  [
    'a bare ampersand',
    yml(['<offer id="1"><name>A&B</name></offer>', '<offer id="2"><name>&amp;</name></offer>']),
    /bare &/,
    4,
  ],
  ['a cut feed', yml([]).subarray(0, -20), /malformed/, 5],
  ['deep nesting', yml(['<a>'.repeat(40)]), /nested/, 4],
  [
    'an entity of a DTD',
    yml(
      ['<offer id="1"><name>&x;</name></offer>'],
      '',
      '<!DOCTYPE y [<!ENTITY x SYSTEM "secret.txt">]>'
    ),
    /entity/,
    4,
  ],
])('%s refuses the file with its cause', async (_, file, message, row) => {
  await expect(read(file)).rejects.toMatchObject({ row, message: expect.stringMatching(message) });
});

test('a workbook that unpacks past the limit is refused before it is unpacked', async () => {
  const file = xlsx([['sku', 'qty']]);
  file.writeUInt32LE(500 * 2 ** 20, file.indexOf('PK\x01\x02') + 24);
  await expect(read(file)).rejects.toThrow(/more than 400 MB/);
});

test('XLSX errors and dates are row errors, and merged cells fill their rows', async () => {
  const rows = [
    ['sku', 'size', 'category'],
    [1, 98, 'Платья'],
    [2, 104],
    [3, 46083],
    [4, 0],
  ];
  const { items, errors } = await read(
    xlsx(rows, (sheet) => {
      sheet['!merges'] = [utils.decode_range('C2:C3')];
      sheet.B4.z = 'd-mmm';
      sheet.B5 = { t: 'e', v: 0x2a };
    })
  );
  expect(items.map(({ path }) => path)).toEqual([['Платья'], ['Платья']]);
  expect(errors).toEqual([
    { row: 4, message: expect.stringContaining('the date "2-Mar"') },
    { row: 5, message: expect.stringContaining('#N/A') },
  ]);
});

test('other headers are mapped by option, and unknown ones are reported', async () => {
  const file = csv(
    'Шифр;Код товара;Розница;Подкатегория 2;Основная категория;Подкатегория 1',
    '1;2;30;В;А;Б'
  );
  expect(await read(file, 'sku:шифр', 'price:Розница')).toMatchObject({
    items: [{ sku: '1', variant: { price: 30_00 }, path: ['А', 'Б', 'В'] }],
    ignoredColumns: ['Код товара'],
  });
  await expect(read(file, 'price:Опт')).rejects.toThrow(/"Опт"/);
});

test('a promotion price counts only above 0 and below the price', async () => {
  const { items } = await read(
    csv('id,price,promo_price', '1,100,80', '2,100,0', '3,100,', '4,100,100', '5,100,120')
  );
  expect(items.map(({ variant }) => [variant.price, variant.oldPrice])).toEqual([
    [80_00, 100_00],
    ...Array(4).fill([100_00, null]),
  ]);
});

test('a feed gives its tree, groups, sizes, stock and plain descriptions', async () => {
  const offer = (id, inner, attributes = '') =>
    `<offer id="${id}" available="true" ${attributes}><price>10</price><categoryId>2</categoryId>${inner}</offer>`;
  const side = (name, kg) =>
    `<name>Петля</name><param name="Вес" unit="кг">${kg}</param><param name="Сторона">${name}</param>`;
  const { items, errors } = await read(
    yml(
      [
        offer('5', '<name>Платье</name>', 'group_id="5"'),
        offer(
          '123456789012345678',
          '<name>Платье</name><param name="Размер" unit="RU">98</param><param name="Возраст" unit="лет">3</param>',
          'group_id="5" count="7"'
        ),
        offer(
          '7',
          '<typePrefix>Мяч</typePrefix><vendor>Луна</vendor><model>М1</model><age unit="year">6</age><description><![CDATA[<p>Лёгкий&nbsp;мяч</p><ul><li>раз</li></ul>]]></description>'
        ),
        offer('8', side('Левая', 1), 'group_id="80"'),
        offer('9', side('Правая', 2), 'group_id="80"'),
        offer('10', '<currencyId>USD</currencyId>'),
      ],
      '<category id="2" parentId="1">\nНизкие</category><category id="1">Верх</category>'
    )
  );
  expect(items).toMatchObject([
    {
      sku: '123456789012345678',
      group: '5',
      path: ['Верх', 'Низкие'],
      variant: { size: '98' },
      product: { ageMinMonths: 36 },
      stock: { qty: 7 },
    },
    {
      sku: '7',
      product: { title: 'Мяч Луна М1', description: 'Лёгкий\u00a0мяч\n\n• раз' },
      stock: undefined,
    },
    { variant: { size: 'Левая' } },
    { variant: { size: 'Правая' } },
  ]);
  expect(items[1].product).not.toHaveProperty('ageMinMonths');
  expect(errors).toEqual([{ row: 10, message: expect.stringContaining('USD') }]);
});

describe('spellings', () => {
  test.each([
    ['с рождения', 0, null],
    ['От 0 месяцев', 0, null],
    ['0+', 0, null],
    ['с 5месяцев', 5, null],
    ['c 10 мес.', 10, null],
    ['с 1.5лет', 18, null],
    ['от 3-х лет', 36, null],
    ['3+ года', 36, null],
    ['от года', 12, null],
    ['6-18 мес', 6, 18],
    ['от 6 месяцев до 3 лет', 6, 36],
    ['с рождения до года', 0, 12],
    ['до 2 лет', null, 24],
    ['3–5 years', 36, 60],
  ])('age %s', (cell, ageMinMonths, ageMaxMonths) => {
    expect(readAges(cell)).toEqual({ ageMinMonths, ageMaxMonths });
  });

  test.each(['6+', '3-5', 'дошкольники', '5-3 лет', '2 недели'])(
    'age %s is left unset, with a warning',
    async (age) => {
      const { items, warnings } = await read(csv('sku;age', `1;${age}`));
      expect(items[0].product).toEqual({});
      expect(warnings).toEqual([{ row: 2, message: expect.stringContaining(age) }]);
    }
  );

  test.each([
    ['boy', ['муж', 'д/м', 'Мальчики', 'Male']],
    ['girl', ['жен', 'д/д', 'для девочек', 'Female', 'women']],
    ['unisex', ['унисекс', 'для всех', 'для мальчиков и девочек']],
  ])('gender %s', (gender, cells) => {
    expect(cells.map(readGender)).toEqual(cells.map(() => gender));
  });

  test('any price is read back as Russian, English and German sheets write it', () => {
    const locale = fc.constantFrom('ru', 'en', 'de');
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 999_999_999 }), locale, (kopecks, language) => {
        const cell = (kopecks / 100).toLocaleString(language, { minimumFractionDigits: 2 });
        expect(readNumber('price', cell)).toBe(kopecks / 100);
      }),
      { seed: 4, numRuns: 500 }
    );
  });
});

test('a lone SKU is an item, and a heading is reported', async () => {
  const { items, warnings } = await read(csv('sku;title', 'ABC;', 'Арт-1;', 'Игрушки;'));
  expect(items.map(({ sku }) => sku)).toEqual(['ABC', 'Арт-1']);
  expect(warnings).toEqual([{ row: 4, message: 'The heading or remark "Игрушки" was left out' }]);
});

test.each(['м/ж', 'Ж/М', 'м, ж', 'М и Ж'])('%s is unisex', (cell) => {
  expect(readGender(cell)).toBe('unisex');
});

test.each([
  ['младше 3 лет', null, 36],
  ['не старше 3 лет', null, 36],
  ['< 3 лет', null, 36],
  ['не младше 3 лет', 36, null],
  ['старше 3 лет', 36, null],
])('%s is open at the right end', (cell, ageMinMonths, ageMaxMonths) => {
  expect(readAges(cell)).toEqual({ ageMinMonths, ageMaxMonths });
});

test('a feed may pad its numbers with zeros and escape its names twice', async () => {
  const feed = `<yml_catalog><offer id="1"><name>Кукла &amp;quot;Ася&amp;quot; &lt;New&gt;</name>
    <vendor>A&amp;amp;B</vendor><price>499.000</price><oldprice>500.500</oldprice>
    <count>5.000</count><param name="Пол ребёнка">Женский</param></offer></yml_catalog>`;
  expect((await read(Buffer.from(feed))).items).toMatchObject([
    {
      product: { title: 'Кукла "Ася" <New>', brand: 'A&B', gender: 'girl' },
      variant: { price: 499_00, oldPrice: 500_50 },
      stock: { qty: 5 },
    },
  ]);
});
