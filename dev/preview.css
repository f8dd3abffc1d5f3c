@font-face {
  font-family: PretendardJP-Regular;
  src: url('../assets/fonts/PretendardJP-Regular.otf');
}
@font-face {
  font-family: PretendardJP-SemiBold;
  src: url('../assets/fonts/PretendardJP-SemiBold.otf');
}
@font-face {
  font-family: PretendardJP-Bold;
  src: url('../assets/fonts/PretendardJP-Bold.otf');
}
@font-face {
  font-family: ShipporiMincho-Bold;
  src: url('../assets/fonts/ShipporiMincho-Bold.ttf');
}

/* A phone has no text selection outside inputs, focus outline on inputs or scrollbar track. */
* {
  scrollbar-width: none;
}
body {
  user-select: none;
}
input,
textarea {
  outline: none;
}

#root {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: hidden;
}
#rotate {
  display: none;
}

/* A desktop window shows the app, and the modals that it adds to the body, at phone size. */
@media (min-width: 900px) and (min-height: 500px) {
  body {
    background: #dfe2e0;
    --phone-width: 390px;
    --phone-height: min(844px, 100vh - 24px);
  }
  body:has(#rotate :checked) {
    --phone-width: 844px;
    --phone-height: 390px;
  }

  #root,
  body > div:has([aria-modal]) {
    position: fixed;
    inset: 0;
    margin: auto;
    width: var(--phone-width);
    height: var(--phone-height);
    overflow: hidden;
    border-radius: 44px;
    /* Makes this element the containing block of its fixed descendants. */
    transform: translateZ(0);
  }
  #root {
    box-shadow: 0 12px 48px #0003;
  }
  #rotate {
    position: fixed;
    top: 16px;
    right: 16px;
    display: block;
    font: 15px PretendardJP-SemiBold;
    cursor: pointer;
  }
}
