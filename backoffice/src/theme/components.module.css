/* Layered above Mantine, so that these rules override its styles and yield to those of pages. */
@layer mantine, theme;

@layer theme {
  .button {
    font-weight: 700;
  }

  .card {
    padding: var(--mantine-spacing-lg);
  }

  .choice:not(:checked, :disabled) {
    border-color: var(--kolikry-border-strong);
  }

  .input {
    font-weight: 500;
  }

  .input:focus-within {
    box-shadow: 0 0 0 1px var(--input-bd);
  }

  .inputLabel {
    margin-bottom: 4px;
    font-size: var(--mantine-font-size-sm);
    font-weight: 700;
  }

  .inputError {
    font-weight: 600;
  }

  .menuItem {
    padding-block: 10px;
    border-radius: 10px;
    font-weight: 600;
  }

  .modal {
    padding: 0;
  }

  .modalTitle {
    min-width: 0;
    font-size: var(--mantine-font-size-xl);
    font-weight: 800;
    line-height: 1.3;
  }

  .toast {
    padding: 12px 16px;
    border: 1px solid var(--kolikry-border);
  }

  .toastText {
    color: var(--kolikry-text);
    font-weight: 600;
  }
}
