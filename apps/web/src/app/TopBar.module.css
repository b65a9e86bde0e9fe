.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 32px;
  padding: 16px 0 24px;
}

@media (width < 40em) {
  .links {
    order: 1;
    width: 100%;
  }
}
