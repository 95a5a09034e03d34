.vehicle-map {
  position: absolute;
  inset: 0;
  z-index: 0;
  outline: none;
}

.vehicle-pin {
  position: absolute;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  /* A change in one marker then lays out nothing else. */
  contain: size layout;
}

.vehicle-pin[data-layer] {
  pointer-events: none;
}

.vehicle-pin[data-layer='under'] {
  z-index: -1;
}

.vehicle-pin[data-layer='over'] {
  z-index: 1;
}

.vehicle-grid {
  background-image:
    linear-gradient(var(--grid) 1px, transparent 1px),
    linear-gradient(90deg, var(--grid) 1px, transparent 1px);
  background-size: 64px 64px;
}
