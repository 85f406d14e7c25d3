import { expect } from '@playwright/test';
import { v4 as createUuid } from 'uuid';
import { CountPage } from './CountPage.js';

export const POINT_COUNT_PROJECT = 'valley-point-counts';
export const OWL_PROJECT = 'night-owl-survey';
export const ATLAS_PROJECT = 'breeding-atlas';
export const ROADSIDE_PROJECT = 'roadside-route';
export const FROG_PROJECT = 'frog-call-survey';

/** Drives the app in one browser page as a participant does. */
export class AppPage {
  constructor(
    page,
    credentials = { email: `${createUuid().slice(0, 13)}@example.org`, password: createUuid() },
  ) {
    this.page = page;
    this.credentials = credentials;
    this.count = new CountPage(this);
  }

  /** A string `name` must match whole; a regular expression may match a part. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Inactive tabs and the screens beneath a sheet stay in the document. */
  excludeHidden(locator) {
    return locator.filter({ visible: true }).and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  getText(text) {
    return this.excludeHidden(this.page.getByText(text));
  }

  getField(label) {
    return this.getControl(label, 'textbox')
      .or(this.getControl(label, 'combobox'))
      .or(this.getControl(label, 'searchbox'));
  }

  getByTestId(testId) {
    return this.excludeHidden(this.page.getByTestId(testId));
  }

  /** Presses each named button in turn. */
  async pressButtons(...names) {
    for (const name of names) await this.getControl(name).click();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(String(value));
    }
  }

  selectOption(label, optionLabel) {
    return this.getField(label).selectOption({ label: optionLabel });
  }

  openTab(name) {
    return this.getControl(new RegExp(`^${name}`), 'tab').click();
  }

  goBack() {
    return this.page
      .getByLabel(/\bback$/i)
      .filter({ visible: true })
      .last()
      .click();
  }

  /** Changes the simulated phone, as the control panel does. */
  setConditions(changes) {
    return this.page.evaluate((state) => window.pipitpoint.simulation.setState(state), changes);
  }

  advanceClock(seconds) {
    return this.page.evaluate(
      (stepMs) =>
        window.pipitpoint.simulation.setState((state) => ({ clockOffsetMs: state.clockOffsetMs + stepMs })),
      seconds * 1000,
    );
  }

  setClock(instant) {
    return this.setConditions({ clockOffsetMs: Date.parse(instant) - Date.now() });
  }

  /** Returns the parsed values of the stored keys that contain `/{kind}/`, by `order` where they have one. */
  async readStoredRecords(kind) {
    const entries = Object.entries(await this.page.evaluate(() => ({ ...localStorage })));
    const records = entries
      .filter(([key]) => key.includes(`/${kind}/`))
      .map(([, value]) => JSON.parse(value));
    return records.sort((left, right) => left.order - right.order);
  }

  async waitForSession() {
    await expect(this.getControl('My projects', 'tab')).toBeVisible();
    this.userId = await this.page.evaluate(() => window.pipitpoint.stores.account.getState().user.id);
  }

  async createAccount(displayName = 'Test observer') {
    await this.pressButtons('Create account');
    await this.fillFields({
      Name: displayName,
      Email: this.credentials.email,
      Password: this.credentials.password,
    });
    await this.pressButtons('Create account');
    await this.waitForSession();
  }

  async signIn() {
    await this.fillFields({ Email: this.credentials.email, Password: this.credentials.password });
    await this.pressButtons('Sign in');
    await this.waitForSession();
  }

  getProjectCard(projectId) {
    return this.getByTestId(`project-${projectId}`);
  }

  async joinProject(projectId = POINT_COUNT_PROJECT) {
    await this.openTab('Browse');
    await this.getProjectCard(projectId).getByRole('button', { name: 'Join' }).click();
    await expect(this.getProjectCard(projectId)).toContainText('Ready offline');
    await this.openTab('My projects');
  }

  async openProject(projectId = POINT_COUNT_PROJECT) {
    await this.openTab('Projects');
    await this.getProjectCard(projectId).getByRole('button').first().click();
  }

  async startSurvey(projectId, { routeName } = {}) {
    await this.openProject(projectId);
    await this.pressButtons('Start survey');
    if (routeName) await this.selectOption('Route', routeName);
    await this.pressButtons('Start');
    await expect(this.count.map).toBeVisible();
  }

  /** Terminates the app without any lifecycle event, starts it again and resumes the count. */
  async restartAndResume() {
    await this.page.reload();
    await this.pressButtons('Resume');
    await expect(this.count.map).toBeVisible();
  }

  finishSurvey() {
    return this.pressButtons('More', 'Finish survey');
  }

  async submitChecklist() {
    await this.pressButtons('Submit', 'Yes, submit');
    await expect(this.checklistCard).toBeVisible();
  }

  /** Counts `speciesCodes` at the first stop of a joined project and submits the checklist. */
  async submitCount(speciesCodes, projectId) {
    await this.startSurvey(projectId);
    await this.count.tapSpecies(...speciesCodes);
    await this.finishSurvey();
    await this.submitChecklist();
  }

  /** The most recent card of My checklists. */
  get checklistCard() {
    return this.getByTestId('checklist').first();
  }

  async linkExternalAccount(username, decision = 'Allow') {
    await this.openTab('Settings');
    const [popup] = await Promise.all([this.page.waitForEvent('popup'), this.pressButtons('Link account')]);
    await popup.getByLabel('Username').fill(username);
    await popup.getByLabel('Password').fill('birding-demo');
    await Promise.all([
      popup.waitForEvent('close'),
      popup.getByRole('button', { name: decision }).click({ noWaitAfter: true }),
    ]);
  }

  /** Opens the import preview from the Stations screen. `file` is a path or `{name, mimeType, buffer}`. */
  async chooseStationFile(file) {
    await this.pressButtons('Add station');
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButtons(/Import a file/),
    ]);
    await chooser.setFiles(file);
  }

  /** Presses `names` and returns the path of the file that the last one exports. */
  async downloadFile(...names) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.pressButtons(...names)]);
    return download.path();
  }
}
