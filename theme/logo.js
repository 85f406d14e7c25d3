/** Returns the SVG of the Pipitpoint mark: a pipit standing at the centre of a count circle. */
export function createLogoSvg({ foreground, background = 'none', cornerRadius = 0, scale = 1 }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="${cornerRadius}" fill="${background}"/>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <g fill="none" stroke="${foreground}" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round">
      <path d="M37 68.4A29 9 0 1 0 65 68.4"/>
      <path d="M49 57l-3 8 2 10M56 57l-2.5 8 1.5 10"/>
    </g>
    <ellipse cx="51" cy="76.2" rx="10" ry="2.8" fill="${foreground}"/>
    <path fill="${foreground}" fill-rule="evenodd" d="M85 23.5l-9.5-2.3C73.5 17.3 70 15 66 15c-5.5 0-9 4-11 9.5C46 29 39 38 32 47L13 59.5l2.5 4L37 56c5 2.7 10 4 15 3.7C65 59 74 48 74 35c0-3 .6-6 2-8.5zM68.5 20.2a1.8 1.8 0 1 0 0 3.6 1.8 1.8 0 0 0 0-3.6zM62 33c.5 11-9 18.5-24 18.2C50 48.5 59 43 62 33z"/>
  </g>
</svg>`;
}
