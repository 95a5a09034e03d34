.vehicle-map {
  position: absolute;
  inset: 0;
  z-index: 0;
  outline: none;
}

/* A change in one marker then lays out nothing else. */
.vehicle-map .leaflet-marker-icon {
  contain: size layout;
}

.vehicle-grid {
  background-image:
    linear-gradient(var(--grid) 1px, transparent 1px),
    linear-gradient(90deg, var(--grid) 1px, transparent 1px);
  background-size: 64px 64px;
}
