@font-face {
  font-family: 'BricolageGrotesque-Regular';
  src: url('../assets/fonts/BricolageGrotesque-Regular.ttf');
}
@font-face {
  font-family: 'BricolageGrotesque-Bold';
  src: url('../assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: 'NotoSansJP-Regular';
  src: url('../assets/fonts/NotoSansJP-Regular.ttf');
}
@font-face {
  font-family: 'NotoSansJP-Bold';
  src: url('../assets/fonts/NotoSansJP-Bold.ttf');
}
@font-face {
  font-family: 'IBMPlexMono-Regular';
  src: url('../assets/fonts/IBMPlexMono-Regular.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}

#app {
  display: flex;
  overflow: hidden;
}

/* Phones draw no permanent scroll bar, and take a text weight from the font family alone. */
* {
  scrollbar-width: none;
  font-synthesis: none;
}

#controls {
  display: none;
}

@media (min-width: 900px) {
  html {
    display: grid;
    place-content: center;
    background: #dde1ec;
  }

  /* The transform makes the body, not the window, the containing block of the app's modals. */
  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    transform: translateX(-120px);
  }

  #app,
  body > div {
    clip-path: inset(0 round 28px);
  }

  body > div {
    position: absolute;
    inset: 0;
    pointer-events: none;
  }

  body > div > * {
    pointer-events: auto;
  }

  #controls {
    position: absolute;
    top: 0;
    left: calc(100% + 32px);
    display: grid;
    gap: 10px;
    width: 220px;
    color: #1a2151;
    font: 15px 'BricolageGrotesque-Regular';
  }

  #controls h2 {
    margin: 8px 0 0;
    font: 20px 'BricolageGrotesque-Bold';
  }

  #controls button {
    padding: 12px;
    border: 0;
    border-radius: 12px;
    background: #fff;
    color: inherit;
    font: inherit;
    text-align: left;
    cursor: pointer;
  }

  #controls ul {
    margin: 0;
    padding-left: 18px;
    font-size: 13px;
    overflow-wrap: anywhere;
    white-space: pre-line;
  }
}
