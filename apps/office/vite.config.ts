import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const server = `http://127.0.0.1:${process.env.PORT || 8080}`;

export default defineConfig({
  base: '/office/',
  plugins: [react()],
  server: { proxy: { '/api': server, '/auth': server, '/files': server, '/reports': server, '/app': server } },
});
