export const FRONT_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Field Service</title>
<style>
  body { margin: 0; font: 17px/1.5 system-ui, sans-serif; color: #fff; background: #2a2178; }
  main { max-width: 420px; margin: 16vh auto; padding: 24px; }
  a { display: block; padding: 16px; color: #45475f; text-decoration: none; background: #fff; border-bottom: 1px solid #c9cbdd; }
  a:hover, a:focus { background: #e8e6fb; }
  strong { display: block; font-size: 19px; color: #32288f; }
</style>
<main>
  <h1>Field Service</h1>
  <a href="/app/"><strong>Open the app</strong> For technicians and supervisors</a>
  <a href="/office/"><strong>Open the back office</strong> For operations</a>
</main>
</html>`;
