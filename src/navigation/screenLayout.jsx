import ErrorBoundary from '../components/ErrorBoundary';

export function renderScreenLayout({children}) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
