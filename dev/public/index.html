<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        overflow: hidden;
        background: #24262b;
      }
      #root {
        display: flex;
      }
      /* The app draws its own focus border. */
      #root :is(input, textarea) {
        outline: none;
      }
      /* The body is the phone frame. */
      @media (min-width: 431px) {
        html body {
          width: 390px;
          margin: 0 auto;
          outline: 1px solid #4a4e57;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
