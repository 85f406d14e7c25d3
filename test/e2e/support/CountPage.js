import { expect } from '@playwright/test';

const getCenter = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

/** Drives the count screen. */
export class CountPage {
  constructor(app) {
    this.app = app;
    this.page = app.page;
    this.map = app.getByTestId('grid-map').last();
    this.mapLabel = app.getByTestId('map-label').last();
    this.timer = app.page.getByRole('timer');
    this.speciesButtons = app.getByTestId(/^species-(?!result)/);
  }

  getSpeciesButton(code) {
    return this.app.getByTestId(`species-${code}`);
  }

  async tapSpecies(...codes) {
    for (const code of codes) await this.getSpeciesButton(code).click();
  }

  async searchSpecies(query) {
    await this.app.fillFields({ 'Search species': query });
    await this.app.getField('Search species').press('Enter');
    await expect(this.map).toBeVisible();
  }

  /** Returns the page point at a distance and screen angle from the stop, measured against the outermost ring. */
  async getMapPoint(distanceM, degrees = 90) {
    const { x, y, pixelsPerMetre } = await this.map
      .getByTestId(/^ring-/)
      .last()
      .evaluate((ring) => {
        const { left, top } = ring.ownerSVGElement.getBoundingClientRect();
        const radiusM = Number(ring.dataset.testid.slice('ring-'.length));
        return {
          x: left + ring.cx.baseVal.value,
          y: top + ring.cy.baseVal.value,
          pixelsPerMetre: ring.r.baseVal.value / radiusM,
        };
      });
    const radians = (degrees * Math.PI) / 180;
    return {
      x: x + Math.sin(radians) * distanceM * pixelsPerMetre,
      y: y - Math.cos(radians) * distanceM * pixelsPerMetre,
    };
  }

  async tapMap(distanceM, degrees) {
    const { x, y } = await this.getMapPoint(distanceM, degrees);
    await this.page.mouse.click(x, y);
  }

  getPin(label) {
    return this.map.getByTestId('pin').filter({ hasText: label });
  }

  async tapPin(label) {
    const { x, y } = getCenter(await this.getPin(label).boundingBox());
    await this.page.mouse.click(x, y);
  }

  /** Drags from the centre of `locator` to `target`, and calls `beforeRelease` while the button is still down. */
  async dragTo(locator, target, beforeRelease) {
    const start = getCenter(await locator.boundingBox());
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.mouse.move(target.x, target.y, { steps: 4 });
    await beforeRelease?.();
    await this.page.mouse.up();
  }

  /** Returns the stored observations of every stop, in stop and entry order. */
  async readObservations() {
    return (await this.app.readStoredRecords('stops')).flatMap((stop) => stop.observations);
  }
}
