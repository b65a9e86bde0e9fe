.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 32px;
  padding: 16px 0 24px;
}

@media (width < 40em) {
  .bar {
    column-gap: 0;
  }
  .bar > :first-child {
    flex: 1 1 0;
  }
  .links {
    order: 1;
    width: 100%;
  }
}
