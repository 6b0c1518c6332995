import { runEventStream } from '../../services/eventStream'
import keepAnswersCurrent from './keepAnswersCurrent'

export default { whileSignedIn: [keepAnswersCurrent, runEventStream] }
