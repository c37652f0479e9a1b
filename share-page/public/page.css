body {
  margin: 0;
  font:
    500 16px/24px system-ui,
    sans-serif;
  color: #0b111b;
  background: #f2f5f2;
}
header {
  position: fixed;
  z-index: 1;
  inset: 16px 16px auto;
  max-width: 520px;
  margin: auto;
  padding: 20px;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 4px 16px #0b111b22;
}
h1 {
  margin: 0;
  font-size: 22px;
  line-height: 28px;
}
#plate {
  width: fit-content;
  margin: 12px 0 0;
  padding: 4px 12px;
  border: 2px solid;
  border-radius: 8px;
  font-weight: 700;
}
#map {
  position: fixed;
  inset: 0;
}
.car {
  width: 20px;
  height: 20px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #2a6ca1;
}
.stale .car {
  background: #9aa0a6;
}
