import type { ListQuery } from '~/api/catalogue';
import { create } from 'zustand';

/** What the shopper has chosen on a list. `myStores` stands for the profile's favourite stores. */
export type Filters = Omit<ListQuery, 'q' | 'section' | 'promotion'> & { myStores?: boolean };

/** Each open list has its own filters, so a list opened over another leaves it as it was. */
export const useListFilters = create<Record<string, Filters>>(() => ({}));

export const setListFilters = (list: string, filters: Filters) =>
  useListFilters.setState({ [list]: filters });

export const dropListFilters = (list: string) =>
  useListFilters.setState(({ [list]: _, ...others }) => others, true);
