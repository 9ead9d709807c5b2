import { useAppState } from '../../contexts/AppContext.js';
import ErrorCallout from '../ErrorCallout.js';
import RetryButton from './RetryButton.js';

/** The last failure `of` a 'text' or a 'photo', for showing beside the controls that sent it. */
export default function AnalysisFailure({ of }) {
  const failure = useAppState((state) => state.analysisFailure);
  if (!failure || of !== (failure.inputText ? 'text' : 'photo')) return null;
  return (
    <ErrorCallout code={failure.code}>
      {failure.canRetry && <RetryButton id={failure.id} />}
    </ErrorCallout>
  );
}
