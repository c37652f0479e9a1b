:root {
  --action: #3fd46b;
  --pressed: #37be6a;
  --ink: #0b111b;
  --secondary: #5f6673;
  --muted: #f5f6f7;
  --border: #e4e6ea;
  --idle: #9aa0a6;
  --land: #f2f5f2;
  --blue: #2a6ca1;
  --amber: #f5a623;
  --danger: #e5484d;
  --green-text: #17753a;
  --amber-text: #8a5a00;
  --red-text: #c22f34;
  --green-tint: #e4f9ea;
  --amber-tint: #fef3e0;
  --red-tint: #fdf0f0;
  --blue-tint: #e8f0f6;
  --floating: 0 8px 32px rgb(11 17 27 / 18%);
  color-scheme: light;
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--muted);
  color: var(--ink);
  font:
    16px/24px system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
p,
ul,
dl,
dd,
blockquote {
  margin: 0;
}
h1 {
  font-size: 32px;
  line-height: 36px;
}
h2 {
  font-size: 22px;
  line-height: 28px;
}
h3 {
  font-size: 16px;
}
a {
  color: var(--green-text);
  font-weight: 600;
}
small {
  display: block;
  color: var(--secondary);
  font-size: 14px;
  line-height: 20px;
}
:focus-visible,
.button:has(:focus-visible) {
  outline: 3px solid var(--blue);
  outline-offset: 1px;
}

.shell {
  display: grid;
  grid-template-columns: 216px minmax(0, 1fr);
  min-height: 100vh;
}
.shell > main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 20px;
  min-width: 0;
}
.shell > main {
  max-width: 1200px;
  padding: 32px;
}

.menu {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: 100vh;
  padding: 32px 12px 12px;
  border-right: 1px solid var(--border);
  background: white;
  overflow-y: auto;
}
.menu nav,
.menu-end {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.menu-end {
  margin-top: auto;
  align-items: start;
}
.menu nav a {
  padding: 10px 16px;
  border-radius: 22px;
  color: var(--ink);
  text-decoration: none;
}
.menu nav a:hover {
  background: var(--muted);
}
.menu nav a[aria-current='page'] {
  background: var(--action);
}
.menu .brand {
  padding: 0 16px;
  font-size: 22px;
  line-height: 36px;
  white-space: nowrap;
}

.sign-in {
  display: grid;
  gap: 12px;
  max-width: 480px;
  margin: 0 auto;
  padding: 16vh 16px 16px;
}
.sign-in .main {
  flex: 1;
  min-height: 56px;
}

.notices {
  position: fixed;
  inset: 16px 0 auto;
  display: flex;
  justify-content: center;
  pointer-events: none;
}
.notices p {
  padding: 12px 24px;
  border-radius: 24px;
  background: var(--ink);
  color: white;
  font-weight: 600;
  box-shadow: var(--floating);
}

@media (width < 900px) {
  .shell {
    display: block;
  }
  .shell > main {
    gap: 16px;
    padding: 20px 12px;
  }
  .menu {
    position: static;
    flex-flow: row wrap;
    align-items: center;
    gap: 4px 0;
    height: auto;
    padding: 8px 12px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
    font-size: 14px;
  }
  .menu .brand {
    padding: 0;
    font-size: 16px;
  }
  .menu nav {
    flex: 100%;
    flex-flow: row wrap;
    order: 1;
    gap: 0;
  }
  .menu nav a {
    padding-inline: 12px;
  }
  .menu-end {
    flex-direction: row;
    gap: 0;
    margin: 0 -8px 0 auto;
  }
  .menu-end .quiet {
    padding-inline: 8px;
  }
}
