<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test sign-in provider</title>
    <style>
      body {
        max-width: 22rem;
        margin: 12vh auto 0;
        padding: 16px;
        font:
          1rem/1.5 system-ui,
          sans-serif;
      }
      form {
        display: grid;
        gap: 10px;
      }
      input,
      button {
        min-height: 46px;
        padding: 0 12px;
        border: 1px solid #767676;
        border-radius: 8px;
        background: none;
        font: inherit;
      }
      button:first-of-type {
        border: 0;
        background: #145cb5;
        color: white;
        font-weight: 600;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Test sign-in provider</h1>
      <p>
        This page stands in for Google, Facebook and Apple in development. Each name is a separate
        account.
      </p>
      <form method="post">
        <label for="name">Name</label>
        <input id="name" name="name" value="Sari Wulandari" maxlength="100" required />
        <button>Continue</button>
        <button name="cancel" formnovalidate>Cancel</button>
      </form>
    </main>
  </body>
</html>
