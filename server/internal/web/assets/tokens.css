/* The app's design tokens, as listed in LOOK.md. */

@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/IBMPlexSans-Regular.woff2') format('woff2');
}

@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 600;
  font-display: swap;
  src: url('fonts/IBMPlexSans-SemiBold.woff2') format('woff2');
}

:root {
  color-scheme: light dark;

  --background: #ffffff;
  --card: #ffffff;
  --surface: #f1f5f9;
  --foreground: #111827;
  --muted: #526075;
  --border: #d8e1ec;
  --input-border: #8794a7;
  --primary: #0066f5;
  --primary-foreground: #ffffff;
  --link: #0052cc;
  --tint: #eaf2ff;
  --hero: #112f66;
  --hero-foreground: #ffffff;
  --hero-muted: #c3d4f5;
  --success: #047857;
  --success-fill: #ecfdf5;
  --warning: #b45309;
  --warning-fill: #fffbeb;
  --destructive: #b91c1c;
  --destructive-fill: #fef2f2;

  --text-title: 1.625rem;
  --text-heading: 1.1875rem;
  --text-body: 0.9375rem;
  --text-small: 0.8125rem;
  --text-caption: 0.75rem;

  --radius: 12px;
  --radius-hero: 18px;
  --control-height: 3rem;
  --motion-duration: 150ms;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #101620;
    --card: #18202c;
    --surface: #222a38;
    --foreground: #eceff4;
    --muted: #a1a8b5;
    --border: #2f394a;
    --input-border: #66738a;
    --primary: #7fb0ff;
    --primary-foreground: #071633;
    --link: #9ec0ff;
    --tint: #1b2c4a;
    --hero: #17366f;
    --success: #5fd6a8;
    --success-fill: #102b25;
    --warning: #f5b955;
    --warning-fill: #2f2512;
    --destructive: #ff9494;
    --destructive-fill: #351a1d;
  }
}

@media (prefers-reduced-motion: reduce) {
  :root {
    --motion-duration: 0s;
  }
}
