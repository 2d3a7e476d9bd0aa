package retrieval_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/companion/retrieval"
)

const harbourText = `The Lighthouse

The lighthouse stands on a granite ledge. The lighthouse was built by masons from the mainland. It was built in 1874. Its lamp burns paraffin.

Edith Marlow kept the light for thirty years. She wrote a diary of every storm. A café now occupies her cottage.

Fishing

The fleet has forty boats. The fleet lands herring and mackerel. Skippers went north because the shoals had moved. The harbour freezes in January.`

func findAnswerTexts(text, question string) []string {
	var spans []retrieval.Span
	for _, answer := range retrieval.NewIndex(text).FindAnswers(question, 3) {
		spans = append(spans, answer.Sentence)
	}
	return getTexts(text, spans)
}

func TestFindAnswersRanksTheAnsweringSentenceFirst(t *testing.T) {
	cases := []struct{ name, text, question, expected string }{
		{"inflection", harbourText, "Which fuel is burned?", "Its lamp burns paraffin."},
		{"irregular verb", harbourText, "Where did they go?", "Skippers went north because the shoals had moved."},
		{"date for when", harbourText, "When was the lighthouse built?", "It was built in 1874."},
		{"number for how many", harbourText, "How many are in the fleet?", "The fleet has forty boats."},
		{"subject in the previous sentence", harbourText, "What did Edith write?", "She wrote a diary of every storm."},
		{"typing error", harbourText, "who catches mackrel", "The fleet lands herring and mackerel."},
		{"regional spelling", harbourText, "Tell me about the harbor", "The harbour freezes in January."},
		{"missing accent", harbourText, "Is there a cafe?", "A café now occupies her cottage."},
		{"capitals", harbourText, "WHAT DOES THE LAMP BURN", "Its lamp burns paraffin."},
		{"prose before its heading", harbourText, "fishing", "The fleet has forty boats."},
		{"Chinese", "港口在冬天结冰。灯塔建于1874年。渔船捕捞鲱鱼。", "灯塔是什么时候建造的？", "灯塔建于1874年。"},
		{"one Chinese character", "港口在冬天结冰。守塔人养了一只猫。渔船捕捞鲱鱼。", "谁有猫？", "守塔人养了一只猫。"},
		{"Japanese", "港は冬に凍ります。ランプは灯油を燃やします。漁船はニシンを捕ります。", "ランプの燃料は何ですか", "ランプは灯油を燃やします。"},
		{"Thai", "ท่าเรือเป็นน้ำแข็งในฤดูหนาว\nประภาคารสร้างขึ้นด้วยหินแกรนิต\nชาวประมงจับปลาทุกเช้า", "ประภาคารสร้างด้วยอะไร", "ประภาคารสร้างขึ้นด้วยหินแกรนิต"},
		{"Korean", "항구는 겨울에 언다. 등대는 화강암으로 지어졌다. 어선은 청어를 잡는다.", "등대를 무엇으로 지었나요?", "등대는 화강암으로 지어졌다."},
		{"Russian", "Гавань замерзает зимой. Маяк построили из гранита. Рыбаки ловят сельдь.", "Кто строитель маяка?", "Маяк построили из гранита."},
		{"Arabic", "يتجمد الميناء في الشتاء. بنيت المنارة من الحجر. يصطاد الصيادون السمك.", "أين منارة؟", "بنيت المنارة من الحجر."},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := findAnswerTexts(testCase.text, testCase.question)
			require.NotEmpty(t, actual)
			require.Equal(t, testCase.expected, actual[0])
		})
	}
}

func TestFindAnswersReturnsNothingForAQuestionThatTheTextDoesNotCover(t *testing.T) {
	for _, question := range []string{
		"What is photosynthesis?", "Why is it so?", "???", "量子力学",
		"Which volcanoes erupted on Jupiter's largest moons in January?",
		"How many soldiers did the emperor send to the north?", "When was the Eiffel Tower built?",
	} {
		t.Run(question, func(t *testing.T) {
			require.Empty(t, findAnswerTexts(harbourText, question))
		})
	}
}

func TestFindAnswersReturnsNothingForAQuestionWithoutASubject(t *testing.T) {
	for _, question := range []string{"What does this mean?", "What is the main point?"} {
		require.Empty(t, findAnswerTexts("Gales mean a night ashore. The main pier ends at the point.", question), question)
	}
}

func TestFindAnswersReturnsARepeatedSentenceOnce(t *testing.T) {
	actual := findAnswerTexts(strings.Repeat("The lamp burns paraffin.\n", 5), "What does the lamp burn?")
	require.Equal(t, []string{"The lamp burns paraffin."}, actual)
}

func TestFindAnswersAddsTheAntecedentOfAPronoun(t *testing.T) {
	context := retrieval.NewIndex(harbourText).FindAnswers("Who wrote a diary?", 3)
	require.Contains(t, getTexts(harbourText, []retrieval.Span{context[0].Context})[0], "Edith Marlow kept the light")
}
