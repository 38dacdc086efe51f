export const socketClass = () => WebSocket
