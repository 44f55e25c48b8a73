import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as z from 'zod/mini';

import { api, LIMITS, useFormWrite, type FoundAccount } from '@/api';
import {
  Button,
  EmptyState,
  FormTextField,
  Header,
  ListGroup,
  ListRow,
  Screen,
  ScreenFooter,
  ScreenScrollView,
} from '@/components';
import { openAccount } from '@/features/moderation/navigation';
import { createRequiredTextSchema } from '@/utils/validation';

const schema = z.object({ query: createRequiredTextSchema(LIMITS.LookupInput.query) });

function LookupResults({ accounts }: { accounts: FoundAccount[] }): ReactElement {
  const { t } = useTranslation(['desk', 'moderation']);
  if (accounts.length === 0) {
    return (
      <EmptyState
        illustration="magnifier"
        title={t('lookup.emptyTitle')}
        message={t('lookup.emptyMessage')}
      />
    );
  }
  return (
    <ListGroup>
      {accounts.map(({ id, displayName, role, email }) => (
        <ListRow
          key={id}
          icon={role === 'client' ? 'account-outline' : 'content-cut'}
          label={displayName}
          description={`${t(`moderation:roles.${role}`)} · ${email}`}
          onPress={() => openAccount(id)}
        />
      ))}
    </ListGroup>
  );
}

/** The typed address or number stays in this form, and never becomes a route parameter. */
export function LookupScreen(): ReactElement {
  const { t } = useTranslation('desk');
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { query: '' } });
  const [accounts, setAccounts] = useState<FoundAccount[]>();
  const [lookUpAccounts] = api.useLookUpAccountsMutation();
  const lookup = useFormWrite(form, {
    label: t('lookup.submit'),
    send: (lookupInput) => lookUpAccounts({ lookupInput }).unwrap(),
    onSuccess: (result) => {
      // The keyboard would cover the result.
      Keyboard.dismiss();
      setAccounts(result.accounts);
      const [firstAccount, secondAccount] = result.accounts;
      if (firstAccount && !secondAccount) openAccount(firstAccount.id);
    },
    onError: () => setAccounts(undefined),
  });

  return (
    <Screen header={<Header title={t('lookup.title')} />}>
      <ScreenScrollView>
        <FormTextField
          control={form.control}
          name="query"
          label={t('lookup.label')}
          hint={t('lookup.hint')}
          icon="magnify"
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="email-address"
          returnKeyType="search"
          onSubmitEditing={() => lookup.run()}
        />
        {accounts && <LookupResults accounts={accounts} />}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          className="flex-1"
          label={t('lookup.submit')}
          isLoading={lookup.isRunning}
          onPress={lookup.run}
        />
      </ScreenFooter>
    </Screen>
  );
}
