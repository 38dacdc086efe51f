const GROUND = '#efede3'
const INK = '#292521'
const COPPER = '#d97757'

// A pot still whose swan neck lets one drop fall, on a square of 100.
const STILL = `
  <g stroke="${INK}" stroke-width="4" stroke-linecap="round" stroke-linejoin="round">
    <path fill="none" stroke-width="6" d="M37 24v-3c0-9 7-12 15-9l27 11c4 2 6 4 6 9v8"/>
    <path fill="${COPPER}" d="M32 23h10c0 6 7 8 7 15c0 4-2 6-4 8c13 3 21 11 21 23c0 10-5 16-11 20H19
      c-6-4-11-10-11-20c0-12 8-20 21-23c-2-2-4-4-4-8c0-7 7-9 7-15z"/>
    <path fill="none" d="M9 69h56M29 46h16"/>
    <path fill="${INK}" d="M85 54c3 5 6 8 6 12a6 6 0 0 1-12 0c0-4 3-7 6-12z"/>
  </g>`

/** The still at `scale` of a square picture, over `ground`. */
const picture = (size, scale, ground = '') => ({
  size,
  svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" style="display:block">${ground}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${STILL}</g></svg>`,
})

const square = radius => `<rect width="100" height="100" rx="${radius}" fill="${GROUND}"/>`

export const PICTURES = {
  'assets/icon.png': picture(1024, 0.74, square(0)),
  // Android masks an adaptive icon, and a splash picture, to a circle in the middle.
  'assets/adaptive-icon.png': picture(1024, 0.52),
  'assets/splash.png': picture(800, 0.8),
  // Android draws only its outline, in one colour.
  'assets/notification-icon.png': picture(96, 1),
  'assets/favicon.png': picture(96, 0.9, square(18)),
  'public/icons/192.png': picture(192, 0.8, square(18)),
  'public/icons/512.png': picture(512, 0.8, square(18)),
  'public/icons/maskable.png': picture(512, 0.62, square(0)),
  'public/icons/apple.png': picture(180, 0.74, square(0)),
}
