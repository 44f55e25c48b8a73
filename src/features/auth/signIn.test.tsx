import { fireEvent, screen } from '@testing-library/react-native';

import { dropResponses, pressTwice, recordRequests, restoreNetwork } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { createEmailAddress } from '@/testing/TestApi';

function requestCode(email: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

async function openSignUp() {
  const email = createEmailAddress();
  await renderApp();
  requestCode(email);
  await screen.findByText('Enter your code');
  await enterCode(await testApi.getLatestCode(email));
  await screen.findByText('Create your account');
}

function fillSignUpForm() {
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Eleni Papadaki');
  fireEvent.changeText(screen.getByLabelText('Phone number'), '691 234 5678');
}

async function waitForNetworkErrorAndRestore() {
  await screen.findByText(/We can’t reach Koupé/);
  restoreNetwork();
}

test('an invalid address gets a field error', async () => {
  await renderApp();

  requestCode('eleni@');

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeVisible();
});

test('an unreachable server blocks sign-in with a message', async () => {
  await renderApp({ apiUrl: `${testApi.url}/socket.io/unreachable` });

  requestCode(createEmailAddress());

  expect(await screen.findByText(/We can’t reach Koupé/)).toBeVisible();
});

test('a wrong code gets a field error', async () => {
  const email = createEmailAddress();
  await renderApp();
  requestCode(email);
  await screen.findByText('Enter your code');
  const code = await testApi.getLatestCode(email);

  await enterCode(code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/That code isn’t right/)).toBeVisible();
});

test('leaving sign-up with a typed name asks for confirmation', async () => {
  await openSignUp();
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Eleni Papadaki');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('sign-up states the minimum age', async () => {
  await openSignUp();

  expect(screen.getByText(/18 or older/)).toBeVisible();
});

test('an invalid phone number is rejected at its field with the other input kept', async () => {
  await openSignUp();
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Eleni Papadaki');
  fireEvent.changeText(screen.getByLabelText('Phone number'), '123');

  await pressButton('Create account');

  expect(await screen.findByText(/Enter a valid phone number/)).toBeVisible();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Eleni Papadaki');
});

test('a language picked on the welcome screen persists after signing in', async () => {
  const { email } = (await testApi.createClient({ language: 'en' })).user;
  await renderApp();
  await pressButton('Language: English');
  fireEvent.press(await screen.findByRole('radio', { name: 'Nederlands' }));
  fireEvent.changeText(await screen.findByLabelText('E-mailadres'), email);
  await pressButton('Code sturen');

  const codeField = await screen.findByLabelText('Code van zes cijfers');
  fireEvent.changeText(codeField, await testApi.getLatestCode(email));

  expect(await screen.findByText('Nog geen aanvragen')).toBeOnTheScreen();
});

test('a double press on Send code sends one request', async () => {
  await renderApp();
  const requests = recordRequests('POST /v1/auth/codes');
  fireEvent.changeText(screen.getByLabelText('Email'), createEmailAddress());

  await pressTwice('Send code');

  await screen.findByText('Enter your code');
  expect(requests).toHaveLength(1);
});

test('a resent code is accepted', async () => {
  const email = createEmailAddress();
  await renderApp();
  requestCode(email);
  await pressButton('Send a new code');
  await screen.findByText('We sent you a new code.');

  await enterCode(await testApi.getLatestCode(email));

  expect(await screen.findByText('Create your account')).toBeVisible();
});

describe('after a lost response', () => {
  test('the first emailed code is accepted', async () => {
    const email = createEmailAddress();
    await renderApp();
    dropResponses('POST /v1/auth/codes');
    requestCode(email);
    await waitForNetworkErrorAndRestore();
    const code = await testApi.getLatestCode(email);

    await pressButton('Try again');
    await enterCode(code);

    expect(await screen.findByText('Create your account')).toBeVisible();
  });

  test('a retry of the right code signs in', async () => {
    const { email } = (await testApi.createClient()).user;
    await renderApp();
    requestCode(email);
    await screen.findByText('Enter your code');
    dropResponses('POST /v1/auth/sessions');
    await enterCode(await testApi.getLatestCode(email));
    await waitForNetworkErrorAndRestore();

    await pressButton('Try again');

    expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
  });

  describe('to sign-up', () => {
    beforeEach(async () => {
      await openSignUp();
      fillSignUpForm();
      dropResponses('POST /v1/users');
      await pressButton('Create account');
      await screen.findByText(/may already have gone through/);
      restoreNetwork();
    });

    test('a retry signs in to the created account', async () => {
      await pressButton('Create account');

      expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
    });

    test('a retry with edited values says that the first values apply', async () => {
      fireEvent.changeText(screen.getByLabelText('Full name'), 'Eleni Dimou');

      await pressButton('Create account');

      expect(await screen.findByText(/with the details that you sent first/)).toBeOnTheScreen();
    });
  });
});
