import Header from '../components/Header.js';
import FailedPage from '../components/result/FailedPage.js';
import ResultPage from '../components/result/ResultPage.js';
import Screen from '../components/Screen.js';
import { useQuery } from '../contexts/AppContext.js';

export default function ResultScreen({ route }) {
  const analysis = useQuery('analysis', route.params.id);
  if (!analysis) return <Screen header={<Header />} />;
  return analysis.status === 'done' ? (
    <ResultPage analysis={analysis} />
  ) : (
    <FailedPage analysis={analysis} />
  );
}
