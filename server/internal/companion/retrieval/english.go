package retrieval

import "strings"

// Text in other languages needs no list: its function words are frequent, so their weight is near zero.
var stopWords = newWordSet(`a about above after again against all also am an and any are as at be because been before being
	below between both but by can can't cannot could did didn't do does doesn't doing don't down during each few for from
	further had has have having he her here hers herself him himself his how i if in into is isn't it its itself just many
	me might more most much must my myself no nor not of off on once only or other our ours out over own same shall she
	should so some such than that the their theirs them themselves then there these they this those through to too under
	until up upon us very was wasn't we were what when where which while who whom whose why will with would you your yours`)

// framingWords phrase a question without naming its subject, as in "Please explain what the author says about tides".
var framingWords = newWordSet(`according article author book call called chapter describe document explain happen happened happens kind
	mean meaning means mention mentioned mentions name paper passage please say says sort talk tell term text think type
	writer`)

// vagueWords name a subject only beside another word: "the boiling point", but not "the main point".
var vagueWords = newWordSet(`idea ideas main point points simple simply summarise summarize summary terms translate`)

// anaphors open a sentence that depends on the one before it.
var anaphors = newWordSet(`also and but he hence her here his however instead it its moreover she so such that their then
	therefore these they this those thus yet`)

var abbreviations = newWordSet(`Capt Ch Col Dr Eq Fig Figs Fr Gen Gov Hon Jr Lt Messrs Mr Mrs Ms Mt No Nos Prof Rep Rev Sen
	Sgt Sr St Vol al approx c ca cf fig p pp v vol vs`)

var numberWords = newWordSet(`one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
	sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred hundreds thousand
	thousands million millions billion dozen half third quarter once twice`)

var dateWords = newWordSet(`january february march april june july august september october november december monday
	tuesday wednesday thursday friday saturday sunday century centuries decade ago spring summer autumn winter`)

var namingWords = newWordSet(`called known name named referred renamed term termed`)

var causeWords = newWordSet(`because since due reason result therefore thus hence order cause caused owing so`)

// baseForms maps the inflections that a suffix stemmer misses. A question has "did he go" where the text has "he went".
var baseForms = newBaseForms(`arise:arose,arisen bear:bore,borne beat:beaten become:became begin:began,begun bend:bent
	bite:bitten blow:blew,blown break:broke,broken breed:bred bring:brought build:built burn:burnt buy:bought catch:caught
	child:children choose:chose,chosen come:came deal:dealt die:death,dead dig:dug draw:drew,drawn drink:drank,drunk
	drive:drove,driven eat:ate,eaten fall:fell,fallen feed:fed feel:felt fight:fought find:found flee:fled fly:flew,flown
	foot:feet forbid:forbade,forbidden forget:forgot,forgotten freeze:froze,frozen get:got,gotten give:gave,given
	go:went,gone,goes grow:grew,grown hang:hung hear:heard hide:hid,hidden hold:held keep:kept know:knew,known lay:laid
	lead:led learn:learnt leave:left lend:lent lose:lost make:made man:men meet:met mouse:mice overcome:overcame
	pay:paid ride:rode,ridden rise:rose,risen run:ran say:said see:saw,seen seek:sought sell:sold send:sent
	shake:shook,shaken shoot:shot show:shown sing:sang,sung sink:sank,sunk sit:sat sleep:slept speak:spoke,spoken
	spend:spent stand:stood steal:stole,stolen strike:struck swear:swore,sworn swim:swam take:took,taken teach:taught
	tear:tore,torn tell:told think:thought throw:threw,thrown tooth:teeth understand:understood wake:woke,woken
	wear:wore,worn win:won withdraw:withdrew,withdrawn woman:women write:wrote,written`)

func newWordSet(words string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}

func newBaseForms(entries string) map[string]string {
	forms := map[string]string{}
	for entry := range strings.FieldsSeq(entries) {
		base, inflections, _ := strings.Cut(entry, ":")
		for inflection := range strings.SplitSeq(inflections, ",") {
			forms[inflection] = base
		}
	}
	return forms
}
