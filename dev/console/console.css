body {
  margin: 0 auto;
  max-width: 1200px;
  padding: 24px 16px;
  background: #f8fafc;
  color: #111827;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(460px, 100%), 1fr));
  gap: 0 32px;
  align-items: start;
}
article {
  margin-bottom: 8px;
  padding: 12px 16px;
  border: 1px solid #e5e7eb;
  border-radius: 12px;
  background: #fff;
  overflow-wrap: anywhere;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.row > :first-child {
  flex: 1;
  min-width: 140px;
}
.done {
  padding: 12px 16px;
  border-radius: 8px;
  background: #dcfce7;
  color: #14532d;
}
a {
  color: #1d4ed8;
  font-weight: 600;
}
small {
  display: block;
  color: #4b5563;
}
pre {
  margin: 8px 0 0;
  font: inherit;
  white-space: pre-wrap;
}
img,
video {
  width: 36px;
  height: 48px;
  margin: 8px 8px 0 0;
  border-radius: 4px;
  object-fit: cover;
  vertical-align: middle;
}
button {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid #d1d5db;
  border-radius: 8px;
  background: #fff;
  font: inherit;
  cursor: pointer;
}
