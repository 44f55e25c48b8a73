import { getMockContext } from 'expo-router/testing-library';

import { screen } from '@testing-library/react-native';

import type { SignedIn } from '@/api';
import { openConversation } from '@/testing/conversations';
import { setFontScale } from '@/testing/fontScale';
import { renderApp, testApi, waitForQueries } from '@/testing/renderApp';

// An error boundary would replace a screen that throws, and the render would seem to succeed.
jest.mock('./CrashScreen', () => ({
  CrashScreen: ({ error }: { error: Error }) => {
    throw error;
  },
}));

const ROUTES = getMockContext('src/app')
  .keys()
  .flatMap((file) => {
    const [, group, pattern] = file.match(/^\.\/\((\w+)\)(\/.*?)(?:\/index)?\.tsx$/) ?? [];
    return pattern && !pattern.endsWith('_layout') ? [{ group, pattern }] : [];
  });

// Without these parameters the screen redirects.
const QUERY_STRINGS: Record<string, string> = {
  '/code': '?email=eleni@example.com&challengeId=challenge',
  '/sign-up': '?token=token',
};

let actorsByGroup: Record<string, SignedIn | undefined>;
let parameters: Record<string, string>;

beforeAll(async () => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const appointment = await testApi.createAppointment(client, professional);
  const request = await testApi.createRequest(client);
  await testApi.createOffer(professional, request, { time: '12:00' });
  await testApi.createOffer(await testApi.createProfessional(), request);
  const conversation = await openConversation(testApi, professional, request.id);
  QUERY_STRINGS['/conversations/open'] = `?requestId=${appointment.requestId}`;
  actorsByGroup = { client, professional, shared: client, moderator: testApi.moderator };
  parameters = {
    appointmentId: appointment.id,
    conversationId: conversation.id,
    professionalId: professional.user.id,
    requestId: request.id,
    userId: professional.user.id,
  };
});

// The other tests render the layouts for the default font scale.
test.each(ROUTES)('$pattern renders with large text', async ({ group, pattern }) => {
  const path = pattern.replace(/\[(\w+)\]/g, (_match, name) => parameters[name]);
  setFontScale(2);

  await renderApp({ path: path + (QUERY_STRINGS[pattern] ?? ''), actor: actorsByGroup[group] });
  await waitForQueries();

  expect(screen.getAllByRole('heading')[0]).toBeOnTheScreen();
  expect(screen.queryByText(/no longer available/)).toBeNull();
});
