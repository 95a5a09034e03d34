.vehicle-map {
  position: absolute;
  inset: 0;
  z-index: 0;
  outline: none;
}

.vehicle-grid {
  background-image:
    linear-gradient(var(--grid) 1px, transparent 1px),
    linear-gradient(90deg, var(--grid) 1px, transparent 1px);
  background-size: 64px 64px;
}
