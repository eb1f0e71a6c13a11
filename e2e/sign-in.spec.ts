import {expect, test} from './support';

test('wrong credentials show "Invalid credentials" and stay on Sign-in', async ({
  page,
  phone,
  driver,
  screens,
}) => {
  await phone.launch();

  await phone.submitCredentials({...driver.credentials, password: 'wrong'});

  await expect(page.getByRole('alert')).toHaveText('Invalid credentials');
  await expect(screens.getButton('Sign in')).toBeEnabled();
});

test('a disabled account is named as such', async ({
  page,
  phone,
  organization,
}) => {
  const driver = await organization.addDriver({isActive: false});
  await phone.launch();

  await phone.submitCredentials(driver.credentials);

  await expect(page.getByRole('alert')).toHaveText('Account disabled');
});

test('signing in offline shows "No connection" and keeps the input', async ({
  page,
  phone,
  driver,
}) => {
  await phone.launch();
  await phone.updateSettings({isOnline: false});

  await phone.submitCredentials(driver.credentials);

  await expect(page.getByRole('alert')).toHaveText('No connection');
  await expect(page.getByLabel('Username')).toHaveValue(driver.username);
});

for (const [status, message] of [
  [429, 'Too many attempts'],
  [503, 'The server has a problem'],
] as const) {
  test(`a ${status} response shows "${message}"`, async ({
    page,
    phone,
    driver,
  }) => {
    await page.route('**/auth/login', route =>
      route.fulfill({
        status,
        headers: {'Access-Control-Allow-Origin': '*'},
        json: {error_code: 'unavailable', message: 'Unavailable'},
      }),
    );
    await phone.launch();

    await phone.submitCredentials(driver.credentials);

    await expect(page.getByRole('alert')).toContainText(message);
  });
}

test('each empty field has its own error', async ({page, phone}) => {
  await phone.launch();

  await phone.submitCredentials({
    organization_code: ' ',
    username: 'amoreno',
    password: '',
  });

  await expect(page.getByRole('alert')).toHaveText([
    'Enter your organization code.',
    'Enter your password.',
  ]);
});

test('the code and username ignore case and surrounding spaces', async ({
  page,
  phone,
  driver,
  organization,
}) => {
  await phone.launch();

  await phone.submitCredentials({
    ...driver.credentials,
    organization_code: ` ${organization.code.toLowerCase()} `,
    username: `${driver.username.toUpperCase()} `,
  });

  await expect(page.getByText('Alex Moreno · Van 214')).toBeVisible();
});

test('a revoked session returns to Sign-in with a note and the organization code', async ({
  page,
  phone,
  driver,
  organization,
  request,
  server,
}) => {
  await phone.signIn(driver);

  await request.delete(`${server.url}/admin/drivers/${driver.id}/sessions`, {
    headers: {Authorization: `Bearer ${organization.adminApiKey}`},
    failOnStatusCode: true,
  });

  await expect(page.getByText('Your session ended.')).toBeVisible();
  await expect(page.getByLabel('Organization code')).toHaveValue(
    organization.code,
  );
});
