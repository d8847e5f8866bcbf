import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import type * as v from 'valibot';
import { useApi } from '../api/queries.ts';
import { Loaded, Page } from './page.tsx';

type Props<Data> = {
  noun: string;
  list: string;
  schema: v.GenericSchema<unknown, Data>;
  title(record: Data): string;
  actions(record: Data): ReactNode;
  children(record: Data): ReactNode;
};

/** The page of the record whose id is in the address. */
export function RecordPage<Data>({ noun, list, schema, title, actions, children }: Props<Data>) {
  const query = useApi(schema, `/api/${list}/${encodeURIComponent(useParams().id ?? '')}`);
  return (
    <Page title={query.data ? title(query.data) : noun} actions={query.data && actions(query.data)}>
      <Loaded query={query}>{children}</Loaded>
    </Page>
  );
}
