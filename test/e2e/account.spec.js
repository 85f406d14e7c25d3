import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { getApps } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { controlProvider, firestore, ports, readServerSurveys } from '../support/backend.js';
import { expect, test } from './support/fixtures.js';

const auth = getAuth(getApps()[0]);

test('account forms show errors inline and accept a carelessly typed email', async ({
  signedOutApp: app,
}) => {
  const { email, password } = app.credentials;
  await auth.createUser({ email, password });
  await app.pressButtons('Sign in');
  await expect(app.page.getByRole('alert')).toHaveText(['Enter your email address.', 'Enter your password.']);
  await app.fillFields({ Email: email, Password: 'wrong password' });
  await app.pressButtons('Sign in');
  await expect(app.getText("That email and password don't match.")).toBeVisible();

  await app.pressButtons('Forgot password?', 'Send reset link');
  await expect(app.getText(`If ${email} has an account, a reset link is on its way.`)).toBeVisible();
  await app.goBack();
  await app.pressButtons('Create account');
  await app.fillFields({ Name: 'Observer', Password: 'long enough' });
  await app.pressButtons('Create account');
  await expect(app.getText('An account with this email already exists.')).toBeVisible();
  await app.goBack();

  await app.fillFields({ Email: ` ${email.toUpperCase()} `, Password: password });
  await app.pressButtons('Sign in');
  await expect(app.getText('No projects yet')).toBeVisible();
});

test('a stalled sign-in shows a spinner and times out after 15 s', async ({ signedOutApp: app, page }) => {
  await page.clock.install();
  await page.route(`**/*:${ports.auth}/**`, () => {});
  await app.fillFields({ Email: app.credentials.email, Password: app.credentials.password });
  await app.pressButtons('Sign in');
  await expect(app.getControl('Sign in').getByRole('progressbar')).toBeVisible();
  await page.clock.fastForward(15000);
  await expect(app.getText('The server is taking too long to answer. Try again.')).toBeVisible({
    timeout: 10000,
  });
});

test('sign-out is blocked by unsynced data until the user discards it', async ({ app }) => {
  await app.joinProject();
  await app.setConditions({ isAirplaneMode: true });
  await app.submitCount(['AMRO']);
  await app.openTab('Settings');
  await app.pressButtons('Sign out');
  await expect(app.getText('Only on this phone: 1 checklist.')).toBeVisible();
  const archive = unzipSync(readFileSync(await app.downloadFile('Export all my data')));
  expect(strFromU8(archive['observations.csv'])).toContain('American Robin');
  expect(JSON.parse(strFromU8(archive['records.json'])).checklists).toHaveLength(1);
  await app.pressButtons('Stay signed in');
  expect(await app.readStoredRecords('surveys')).toHaveLength(1);

  await app.pressButtons('Sign out', 'Discard and sign out');
  await expect(app.getControl('Sign in')).toBeVisible();
  expect(await app.readStoredRecords('users')).toEqual([]);
});

test('an expired session keeps the count and asks for sign-in before uploading', async ({ app }) => {
  await app.joinProject();
  await app.startSurvey();
  await app.count.tapSpecies('AMRO');
  await auth.updateUser(app.userId, { disabled: true });
  await app.restartAndResume();
  await app.count.tapSpecies('SOSP');
  await app.finishSurvey();
  await app.submitChecklist();
  await expect(app.getText('Sign in again to upload.')).toBeVisible();
  await expect(app.checklistCard).toContainText('Will upload when you sign in again.');

  await auth.updateUser(app.userId, { disabled: false });
  await app.pressButtons('Sign in');
  await app.fillFields({ Password: app.credentials.password });
  await app.pressButtons('Sign in');
  await expect(app.checklistCard).toContainText(/2 birds.*Synced/);
});

test('linking can be cancelled, auto-sync switched off, and the account unlinked', async ({ app }) => {
  const username = app.userId.toLowerCase();
  const hasTokens = async () => (await firestore.doc(`externalTokens/${app.userId}`).get()).exists;
  await app.joinProject();
  await app.linkExternalAccount(username, 'Cancel');
  await expect(app.getControl('Link account')).toHaveAttribute('aria-busy', 'false');
  expect(await hasTokens()).toBe(false);

  await app.page.reload();
  await app.linkExternalAccount(username);
  await app.getControl(/Auto-sync/, 'checkbox').click();
  await expect(app.getControl(/Auto-sync/, 'checkbox')).not.toBeChecked();
  await app.submitCount(['AMRO']);
  await expect.poll(() => readServerSurveys(app.userId)).toMatchObject([{ externalStatus: 'off' }]);
  expect((await controlProvider(username)).checklists).toEqual([]);

  await app.openTab('Settings');
  await app.pressButtons('Unlink account', 'Unlink');
  await expect(app.getControl('Link account')).toBeVisible();
  expect(await hasTokens()).toBe(false);
});

test('deleting the account needs the password and removes all data', async ({ app }) => {
  await app.joinProject();
  await app.submitCount(['AMRO']);
  await expect(app.checklistCard).toContainText('Synced');
  await app.openTab('Settings');
  await app.pressButtons('Delete account');
  await app.fillFields({ Password: 'wrong password' });
  await app.pressButtons('Delete my account');
  await expect(app.getText("That email and password don't match.")).toBeVisible();
  expect(await readServerSurveys(app.userId)).toHaveLength(1);

  await app.fillFields({ Password: app.credentials.password });
  await app.pressButtons('Delete my account');
  await expect(app.getControl('Sign in')).toBeVisible();
  expect(await firestore.doc(`users/${app.userId}`).listCollections()).toEqual([]);
  expect(await app.readStoredRecords('users')).toEqual([]);
  await expect(auth.getUser(app.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
