import { NewQuestionScreen } from '@/features/questions/QuestionForm';

export default NewQuestionScreen;
