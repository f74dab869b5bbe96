/* The listing and storefront pages. */

.listing {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  align-items: start;
  gap: 16px;
}

.stack {
  display: grid;
  gap: 16px;
}

.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 8px;
}

.gallery {
  display: flex;
  gap: 4px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
}

.gallery .photo {
  flex: none;
  scroll-snap-align: center;
}

/* The edge of the next photo shows that the gallery scrolls. */
.gallery .photo:not(:only-child) {
  width: 88%;
}

.listing-price {
  font-size: 2rem;
  font-weight: 700;
}

.listing-price .pill {
  vertical-align: middle;
}

.listing-description {
  white-space: pre-line;
}

.growth-chart polygon {
  fill: var(--primary-tint);
}

.growth-chart polyline {
  fill: none;
  stroke: var(--link);
  stroke-linejoin: round;
  stroke-width: 2;
}

.growth-chart circle {
  fill: var(--surface);
  stroke: var(--link);
  stroke-width: 2;
}

.growth-chart circle:last-child {
  fill: var(--accent);
  stroke: var(--accent);
}

.card-grid .card {
  height: 100%;
}

.next-page {
  padding: 12px;
  font-weight: 500;
  text-align: center;
}
