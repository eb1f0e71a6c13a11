html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
}

/* A covered screen keeps its layout on a phone. Without one, a list measures empty rows and mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

[data-font-scaled] [style*='--scaled-font-size'] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

.viewfinder,
.map,
.pdf-pages {
  position: absolute;
  inset: 0;
  overflow: hidden;
}

.viewfinder {
  display: flex;
  align-items: center;
  justify-content: center;
  background: radial-gradient(circle at 50% 40%, #3d4650, #11161b);
}
.viewfinder[data-torch='true'] {
  background: radial-gradient(circle at 50% 45%, #a59f8e, #20262c);
}
.viewfinder img {
  max-width: 80%;
  max-height: 80%;
  rotate: -1.5deg;
}

.shipping-label {
  padding: 8px 12px 4px;
  border-radius: 4px;
  background: #fff;
  color: #111;
  font: 13px RobotoMono-Medium;
  text-align: center;
  rotate: -2deg;
}
.shipping-label::before {
  content: '';
  display: block;
  width: 136px;
  height: 36px;
  margin: 0 auto 6px;
  background: repeating-linear-gradient(
    90deg,
    #111 0 2px,
    #fff 2px 4px,
    #111 4px 8px,
    #fff 8px 9px,
    #111 9px 10px,
    #fff 10px 14px,
    #111 14px 17px,
    #fff 17px 19px
  );
}
.shipping-label::after {
  content: attr(data-code);
}

.map {
  isolation: isolate;
  --street: #fff;
  background:
    linear-gradient(var(--street) 3px, transparent 0) 0 0 / 56px 44px,
    linear-gradient(90deg, var(--street) 3px, transparent 0) 0 0 / 56px 44px,
    #e4e9e6;
}
.map[data-dark='true'] {
  --street: #2b3640;
  background-color: #19222a;
}
.map > * {
  position: absolute;
  translate: -50% -50%;
}
.map button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
.map-driver {
  width: 14px;
  height: 14px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #1a73e8;
}

.pdf-pages {
  overflow-y: auto;
  padding: 8px;
}
.pdf-pages img {
  display: block;
  width: 100%;
  margin-bottom: 8px;
  box-shadow: 0 1px 4px #0004;
}
