<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lucky crates</title>
    <link rel="stylesheet" href="./src/page.css" />
    <link rel="stylesheet" href="./src/crate.css" />
    <link rel="stylesheet" href="./src/confetti.css" />
    <script type="module" src="./src/main.ts"></script>
  </head>
  <body>
    <main>
      <div class="awning"></div>
      <header aria-live="polite" aria-atomic="true">
        <h1 id="title">Lucky crates</h1>
        <p id="message">Setting up the stall…</p>
      </header>
      <div id="crates" class="shelves" role="group" aria-label="Crates"></div>
    </main>
    <footer>
      <button id="action" class="action" type="button"></button>
    </footer>
  </body>
</html>
