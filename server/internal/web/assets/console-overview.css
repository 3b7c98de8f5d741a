/* The Overview page: its summary surface, month picker and chart. */

.hero {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px 24px;
  padding: 20px 24px;
  border-radius: var(--radius-hero);
  background: var(--hero);
  color: var(--hero-muted);
}

.hero h2 {
  font-size: var(--text-small);
}

.hero-figure strong {
  margin-right: 4px;
  color: var(--hero-foreground);
  font-size: 2.5rem;
  line-height: 1.25;
}

.hero .button {
  flex-grow: 1;
  border-color: color-mix(in srgb, var(--hero-muted) 50%, transparent);
  background: none;
  color: var(--hero-foreground);
  outline-color: var(--hero-foreground);
}

.hero .button-primary {
  background: var(--hero-foreground);
  color: var(--hero);
}

.month-picker {
  display: flex;
  align-items: center;
}

.month-picker strong {
  min-width: 9rem;
  text-align: center;
}

.month-picker .button {
  width: var(--control-height);
  padding-inline: 0;
}

/* The axis labels are drawn in this padding. */
.chart {
  padding: 1.75rem 16px 2.25rem 3.5rem;
}

.chart svg {
  display: block;
  width: 100%;
  height: 13rem;
  overflow: visible;
}

.chart line {
  stroke: var(--border);
  shape-rendering: crispEdges;
}

.chart text {
  fill: var(--muted);
  font-size: var(--text-caption);
  text-anchor: middle;
}

.chart .chart-hours {
  text-anchor: end;
  dominant-baseline: middle;
}

.chart .chart-today text {
  fill: var(--link);
  font-weight: 600;
}

.chart rect {
  fill: currentColor;
}

.chart-day:hover {
  opacity: 0.8;
}

.billable {
  color: var(--primary);
}

.non-billable {
  color: color-mix(in srgb, var(--primary) 55%, var(--card));
}

/* A strip below the axis: inside the plot it would read as a bar. */
.non-working {
  color: color-mix(in srgb, var(--muted) 35%, transparent);
}

.chart-legend {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  padding: 4px 16px 16px;
  color: var(--muted);
  font-size: var(--text-small);
}

.chart-legend i {
  display: inline-block;
  width: 0.625rem;
  height: 0.625rem;
  margin-right: 2px;
  border-radius: 2px;
  background: currentColor;
}

.chart-legend a {
  margin-left: auto;
}

@media (width < 68rem) {
  .chart-day:not(:nth-of-type(5n + 1)) text {
    display: none;
  }
}

@media (width < 40rem) {
  .hero .button-row,
  .month-picker {
    flex-basis: 100%;
    justify-content: space-between;
  }

  .month-picker strong {
    flex: 1;
    min-width: auto;
  }
}
