body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  margin: 0;
  padding: 16px;
  background: #f3f3f3;
  color: #1a1a1a;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #1a1a1a;
  border-radius: 28px;
  background: white;
}
aside {
  display: grid;
  gap: 12px;
  width: 380px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}
section {
  padding: 12px 16px;
  border-radius: 8px;
  background: white;
}
h2 {
  margin: 0 0 4px;
  font-size: 15px;
}
p {
  margin: 0 0 8px;
  color: #5f5f5f;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
li,
label {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  padding: 3px 0;
}
code {
  user-select: all;
}
small {
  color: #5f5f5f;
}
.subscription {
  flex-wrap: wrap;
}
.subscription div {
  display: flex;
  gap: 4px;
  width: 100%;
}

@media (width < 500px) {
  body {
    padding: 0;
  }
  iframe {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
