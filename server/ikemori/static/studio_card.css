main.container {
  max-width: 28rem;
}

.studio-card {
  border-radius: 24px;
  box-shadow: 0 12px 24px #0a3d6229;
}

.studio-card figure {
  position: relative;
  border-bottom: 4px solid var(--accent);
}

.studio-card .photo {
  aspect-ratio: 5 / 6;
}

.studio-card figcaption {
  position: absolute;
  right: 12px;
  bottom: 12px;
  display: grid;
  justify-items: end;
  gap: 4px;
  color: #ffffff;
}

.studio-card figcaption span {
  padding: 4px 10px;
  border-radius: 999px;
  background: #00000080;
}

.studio-card-details {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 12px 12px 20px;
}

.studio-card .facts {
  margin-top: 12px;
  column-gap: 16px;
}

.qr-code {
  flex: none;
  border-radius: 8px;
}
