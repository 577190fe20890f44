import { formatPhone, profileChangesOn, type ProfileChanges, type User } from '@kids-store/core';
import { useForm, type Control, type FieldErrors, type Resolver } from 'react-hook-form';
import { useSaveProfile } from '~/api/account';
import { hasStatus } from '~/api/errors';
import { dayOf } from './days';

const typedOf = (user: User) => ({
  name: user.name,
  phone: formatPhone(user.phone ?? ''),
  email: user.email ?? '',
  birthDate: user.birthDate ?? '',
  childBirthYears: user.childBirthYears.map(String),
});

type Typed = ReturnType<typeof typedOf>;
export type ProfileControl = Control<Typed, unknown, ProfileChanges>;

const FIELDS = ['name', 'phone', 'email', 'birthDate', 'childBirthYears'] as const;
const INVALID = { type: 'invalid' };

/** The server checks a profile with this same schema. */
const check = (changes: ProfileChanges) => profileChangesOn(dayOf(new Date())).safeParse(changes);

const yearsOf = (typed: string[]) => typed.filter((year) => year.trim()).map(Number);

export const isYearValid = (year: string) => check({ childBirthYears: yearsOf([year]) }).success;

const resolver: Resolver<Typed, unknown, ProfileChanges> = (typed) => {
  const changes = {
    name: typed.name,
    phone: typed.phone.trim() || null,
    email: typed.email.trim() || null,
    birthDate: typed.birthDate || null,
    childBirthYears: yearsOf(typed.childBirthYears),
  };
  const { data } = check(changes);
  if (data) return { values: data, errors: {} };
  // One field at a time, since the schema skips its date rules after another field's failure.
  const wrong = FIELDS.filter((field) => !check({ [field]: changes[field] }).success);
  const errors: FieldErrors<Typed> = Object.fromEntries(wrong.map((field) => [field, INVALID]));
  return { values: {}, errors };
};

export function useProfileForm(user: User) {
  const save = useSaveProfile();
  const { control, handleSubmit, setError, getFieldState, formState } = useForm({
    defaultValues: typedOf(user),
    resolver,
  });

  function markRefused(error: unknown) {
    if (!hasStatus(error, 400)) return;
    const paths = Object.keys(error.body?.fields ?? {});
    for (const field of FIELDS) {
      if (paths.some((path) => path.startsWith(field))) setError(field, INVALID);
    }
  }

  const submit = handleSubmit((values) => {
    // Only what was edited is sent, so a change made on another phone stands.
    const edited = FIELDS.filter((field) => getFieldState(field).isDirty);
    const changes = Object.fromEntries(edited.map((field) => [field, values[field]]));
    save.mutate(changes, { onError: markRefused });
  });

  return { control, submit, save, edited: formState.isDirty };
}
