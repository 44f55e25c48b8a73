import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { api, useAction } from '@/api';
import { Button, ListRow, Sheet, type IconName } from '@/components';
import { useLanguage } from '@/i18n';
import { sessionStarted, useAppDispatch, useAppSelector } from '@/store';

import { apiUrl } from './apiUrl';

const DEMO_LOGINS: { email: string; label: string; icon: IconName }[] = [
  { email: 'client.gr@example.com', label: 'Client in Athens', icon: 'account-outline' },
  { email: 'professional.gr@example.com', label: 'Stylist in Athens', icon: 'content-cut' },
  { email: 'client.nl@example.com', label: 'Client in Amsterdam', icon: 'account-outline' },
  { email: 'professional.nl@example.com', label: 'Stylist in Amsterdam', icon: 'content-cut' },
  {
    email: 'professional.pending@example.com',
    label: 'Stylist awaiting verification',
    icon: 'timer-sand',
  },
  { email: 'moderator@example.com', label: 'Moderator', icon: 'shield-check-outline' },
];

async function fetchLatestCode(email: string): Promise<string> {
  const response = await fetch(`${apiUrl}/dev/emails?${new URLSearchParams({ recipient: email })}`);
  const emails: { subject: string }[] = await response.json();
  return emails.at(-1)?.subject.match(/\d{6}/)?.[0] ?? '';
}

/** Signs in through the ordinary code flow, reading the code from the dev server's mailer. */
export function DemoLoginPanel(): ReactElement | null {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const signInLanguage = useAppSelector((state) => state.session.signInLanguage);
  const isOnWelcomeScreen = usePathname() === '/welcome';
  const [isOpen, setIsOpen] = useState(false);
  const [sendCode] = api.useSendCodeMutation();
  const [createSession] = api.useSignInMutation();

  const [signIn] = useAction(async (email: string) => {
    const { challengeId } = await sendCode({ codeInput: { email, language } }).unwrap();
    const code = await fetchLatestCode(email);
    const result = await createSession({
      signInInput: { challengeId, email, code, language: signInLanguage },
    }).unwrap();
    setIsOpen(false);
    if ('token' in result) dispatch(sessionStarted(result));
  });

  if (!isOnWelcomeScreen) return null;
  return (
    <View className="absolute left-4 top-3">
      <Button
        size="small"
        variant="secondary"
        icon="flask-outline"
        label="Demo logins"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Demo logins" onClose={() => setIsOpen(false)}>
          <View>
            {DEMO_LOGINS.map(({ email, label, icon }) => (
              <ListRow
                key={email}
                icon={icon}
                label={label}
                description={email}
                onPress={() => signIn(email)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
