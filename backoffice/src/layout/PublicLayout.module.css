.layout {
  display: grid;
  grid-template-columns: 5fr 6fr;
  min-height: 100dvh;
}

.brandPanel {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 40px;
  padding: 32px 48px 48px;
  border-radius: 0 32px 32px 0;
  background: var(--kolikry-text) url("../assets/streets.svg") center top / cover no-repeat;
  color: white;
}

.headline {
  max-width: 460px;
  font-size: 34px;
  font-weight: 800;
  letter-spacing: -0.5px;
  line-height: 1.15;
  text-wrap: balance;
}

.tagline {
  max-width: 480px;
  margin-top: 12px;
  color: var(--kolikry-text-muted-on-dark);
  font-size: var(--mantine-font-size-lg);
}

.content {
  display: flex;
  flex-direction: column;
  gap: 24px;
  padding: 28px 28px 72px;
}

.card {
  width: 100%;
  max-width: 440px;
  margin: auto;
  padding: 36px;
  border-radius: 30px;
  background: white;
}

@media (width < 62em) {
  .layout {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .brandPanel {
    padding: 32px;
    border-radius: 0 0 32px 32px;
    background-position: right -30px;
    background-size: 42% auto;
  }
}
