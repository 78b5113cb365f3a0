.subscription {
  flex-wrap: wrap;
}
.subscription div {
  display: flex;
  gap: 4px;
  width: 100%;
}
