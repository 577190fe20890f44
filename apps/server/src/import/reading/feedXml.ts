import sax from 'sax';
import { FileError, quoted } from '../items';
import { LIMITS } from '../limits';
import { tooManyRows } from './rows';

export interface FeedElement {
  name: string;
  line: number;
  attributes: Record<string, string>;
  text: string;
  children: FeedElement[];
}

const READABLE = /^(utf-?(8|16)|(windows|cp|win)-?1251|us-ascii)/i;

/** The `category` and `offer` elements of a feed. The parser loads no DTD and expands no entity of one. */
export function parseFeed(text: string): { categories: FeedElement[]; offers: FeedElement[] } {
  const categories: FeedElement[] = [];
  const offers: FeedElement[] = [];
  const open: FeedElement[] = [];
  const parser = sax.parser(true);
  const fault = (message: string) => new FileError(message, parser.line + 1);

  parser.onerror = ({ message }) => {
    const cause = message.split('\n')[0] ?? '';
    const hint = /entity/i.test(cause) ? '. A bare & must be written as &amp;' : '';
    throw fault(`The XML is malformed on line ${parser.line + 1}: ${cause}${hint}`);
  };
  parser.onprocessinginstruction = ({ body }) => {
    const encoding = /encoding=["']([^"']+)/.exec(body)?.[1];
    if (encoding && !READABLE.test(encoding)) {
      throw fault(`The feed is in ${quoted(encoding)}. Save it as UTF-8 or windows-1251`);
    }
  };
  parser.onopentag = (tag) => {
    const name = tag.name.toLowerCase();
    if (open.length === 0 && name !== 'yml_catalog') {
      throw fault(
        `This XML is not a Yandex Market feed: its root is ${quoted(tag.name)}, not yml_catalog`
      );
    }
    if (open.length >= LIMITS.xmlDepth) {
      throw fault(`Elements are nested more than ${LIMITS.xmlDepth} deep`);
    }
    // Without the `xmlns` option, attributes are plain strings.
    const { attributes } = tag as sax.Tag;
    const element = { name, line: parser.line + 1, attributes, text: '', children: [] };
    const parent = open.at(-1);
    if (name === 'offer') offers.push(element);
    else if (name === 'category' && parent?.name === 'categories') categories.push(element);
    else if (parent?.name === 'offer') parent.children.push(element);
    if (offers.length + categories.length > LIMITS.rows) throw tooManyRows();
    open.push(element);
  };
  parser.ontext = parser.oncdata = (chunk) => {
    const element = open.at(-1);
    if (element) element.text += chunk;
  };
  parser.onclosetag = () => {
    const { name, text: inner } = open.pop() ?? {};
    // HTML that was put in a description with no escaping stays part of it.
    const parent = open.at(-1);
    if (parent && open.some((element) => element.name === 'description')) {
      parent.text += name === 'br' ? '<br>' : `<${name}>${inner}</${name}>`;
    }
  };
  parser.write(text).close();
  return { categories, offers };
}
