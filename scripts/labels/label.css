/* captureLabel.ts sets the root font size, so rem lengths scale with the amount of text. */
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  gap: 10px;
  min-height: 100vh;
  padding: 18px;
  background: #fff;
  color: #000;
  font: 1rem/1.25 'Label Inter';
  letter-spacing: -0.012em;
  word-spacing: 0.03em;
  text-rendering: geometricPrecision;
  /* A composited layer disables subpixel antialiasing, whose colour fringes show when zoomed. */
  will-change: transform;
}
.row {
  display: flex;
  gap: 12px;
}
.row:first-child {
  flex-grow: 1;
}
.column {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

header {
  position: relative;
  display: flex;
  flex-direction: column;
  flex-grow: 1;
  gap: 10px;
  padding: 20px 22px 64px;
  background: var(--primary);
  color: #fff;
}
.brand {
  margin-block: auto;
}
h1 {
  font-size: 54px;
  font-weight: 900;
  letter-spacing: -0.035em;
  line-height: 1;
  word-spacing: 0.08em;
  text-wrap: balance;
}
.product-type {
  margin-top: 8px;
  color: var(--accent);
  font-size: 19px;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
.pack {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  font-size: 16px;
  font-weight: 700;
}
.net-contents {
  word-spacing: 0.1em;
  font-size: 30px;
  font-weight: 900;
}
.artwork {
  position: absolute;
  bottom: 0;
  left: 0;
  width: 100%;
  color: var(--accent);
}
footer {
  padding: 4px;
  background: var(--accent);
  font-size: 14px;
  font-weight: 700;
  letter-spacing: 0.14em;
  text-align: center;
  text-transform: uppercase;
}

section > :not(:last-child) {
  margin-bottom: 0.35rem;
}
h2 {
  column-span: all;
  font-size: 1.12rem;
  font-weight: 900;
  letter-spacing: 0.02em;
  text-transform: uppercase;
}
h3 {
  break-after: avoid;
  color: var(--primary);
  font-size: 1.05rem;
}
section > h3:not(:last-child) {
  margin-bottom: 0.12rem;
}
li,
table {
  break-inside: avoid;
}
ul {
  padding-left: 1.1rem;
}
li + li {
  margin-top: 0.15rem;
}
.bold {
  font-weight: 700;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 0.2rem 0.4rem;
  border: 1px solid #000;
  text-align: left;
}
th {
  background: var(--tint);
}
td {
  background: #fff;
}

.product,
.supplier {
  padding: 0.6rem 0.8rem;
  background: var(--tint);
}
.product h2,
.supplier h2 {
  color: var(--primary);
  font-size: 0.9rem;
}
.hazards {
  padding: 0.7rem 0.8rem;
  border: 1px solid #000;
}
.pictograms {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 5px;
}
.pictograms svg {
  width: 92px;
  height: 92px;
}
.pictograms strong {
  font-size: 22px;
  font-weight: 900;
}
.conditions {
  padding: 0.7rem 0.8rem;
  border: 3px solid #000;
}
.conditions h2,
.conditions h2 + p {
  text-align: center;
}
.conditions h3 {
  color: #000;
}
.precautions,
.directions {
  flex-grow: 1;
  column-gap: 18px;
}
.precautions h2,
.directions h2 {
  padding: 0.22rem 0.6rem;
  background: var(--primary);
  color: #fff;
}

.banner header {
  flex-direction: row;
  justify-content: space-between;
}
.banner h1 {
  font-size: 70px;
}
.banner .pack {
  flex-direction: column-reverse;
  align-items: end;
  justify-content: center;
}
.banner .hazards,
.split .hazards {
  flex-grow: 1;
}
.banner .precautions,
.booklet .precautions {
  column-count: 3;
}
.sidebar header {
  border-top-right-radius: 70px;
}
.sidebar h1 {
  font-size: 50px;
}
.sidebar .directions {
  column-count: 2;
}
.split header {
  border-radius: 18px 18px 0 0;
  text-align: center;
}
.booklet h1 {
  font-size: 43px;
  transform: skewX(-9deg);
}
.banner .supplier > *,
.sidebar .supplier > * {
  display: inline-block;
  margin: 0 0.5rem 0 0;
}
