.notification-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 100000;
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  max-width: 420px;
  margin: auto;
  border-radius: 16px;
  background: #33383b;
  box-shadow: 0 4px 14px rgb(0 0 0 / 30%);
}

.notification-banner button {
  padding: 18px;
  border: 0;
  background: none;
  color: white;
  font: 15px system-ui;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}
