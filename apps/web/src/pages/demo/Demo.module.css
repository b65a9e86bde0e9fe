.page {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px;
}

.phone {
  box-sizing: content-box;
  width: min(380px, 100vw - 52px);
  height: clamp(600px, 100vh - 52px, 820px);
  border: 10px solid #14141f;
  border-radius: 40px;
  background: #eaecf8;
}

.desk {
  flex: 1 1 340px;
  min-width: 0;
  max-width: 860px;
}
