.car {
  z-index: 1;
  width: 56px;
  height: 56px;
  background: url('../../frontend/src/components/map/cars/blue@2x.png') center / contain;
}
[data-state='stale'] .car {
  filter: grayscale(1) brightness(1.4);
}
.pickup,
.destination {
  box-sizing: border-box;
  width: 20px;
  height: 20px;
  border: 4px solid #fff;
  border-radius: 50%;
  background: #37be6a;
  box-shadow: 0 0 0 2px #0b111b;
}
.destination {
  border-radius: 4px;
  background: #0b111b;
}
