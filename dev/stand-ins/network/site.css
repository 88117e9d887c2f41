* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #fafafa;
  color: #111827;
  font:
    15px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
body > header {
  padding: 14px 20px;
  border-bottom: 1px solid #e5e7eb;
  background: #fff;
  font-size: 18px;
  font-weight: 700;
}
body > header small {
  margin-left: 8px;
  padding: 2px 8px;
  border-radius: 99px;
  background: #fef3c7;
  color: #78350f;
  font-size: 12px;
  vertical-align: 2px;
}
main {
  max-width: 760px;
  margin: 0 auto;
  padding: 24px 0;
}
h1 {
  margin: 0;
  font-size: 20px;
}
a {
  color: inherit;
  text-decoration: none;
}
.quiet {
  margin: 4px 0;
  color: #4b5563;
  font-size: 13px;
}
.who {
  display: flex;
  align-items: center;
  gap: 12px;
}
.who img {
  width: 40px;
  border-radius: 50%;
}
.who.large {
  gap: 24px;
  padding: 0 20px 24px;
}
.who.large img {
  width: 88px;
}
.grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 3px;
}
.grid a {
  position: relative;
}
.grid :is(img, video) {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 4;
  object-fit: cover;
  background: #111827;
}
.grid span {
  position: absolute;
  top: 8px;
  right: 8px;
  padding: 1px 8px;
  border-radius: 99px;
  background: #111827cc;
  color: #fff;
  font-size: 12px;
}
.card {
  display: grid;
  gap: 12px;
  width: min(480px, 100% - 32px);
  margin: 0 auto 16px;
  padding: 20px;
  border: 1px solid #e5e7eb;
  border-radius: 12px;
  background: #fff;
}
.card p {
  margin: 0;
}
.caption {
  white-space: pre-wrap;
}
.slides {
  display: flex;
  gap: 4px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
  border-radius: 8px;
}
.slides > * {
  flex: 1 0 88%;
  min-width: 0;
  object-fit: cover;
  scroll-snap-align: start;
}
label {
  display: grid;
  gap: 4px;
  font-weight: 600;
}
input,
button {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid #9ca3af;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}
input {
  font-weight: 400;
}
button {
  font-weight: 600;
  cursor: pointer;
}
button[value='allow'] {
  border: 0;
  background: var(--brand);
  color: #fff;
}
