// Ledgers whose notes are a sentence long, as a shop would write them.
import { aPayment, aPurchase } from '../support/builders';

export const ENGLISH =
  'Basmati rice 25 kg, two tins of sunflower oil, delivered by Ramesh in the evening, paid by cheque at the counter, three bags came damp and were returned, Diwali stock, freight and loading included, balance to be settled next Monday, Tata Salt 40 packets, rate as agreed on the phone';

export const INDIAN_LANGUAGES = {
  Hindi:
    'बासमती चावल 25 किलो, सरसों के तेल के दो टिन, शाम को रमेश ने माल पहुँचाया, चेक से भुगतान किया, तीन बोरी खराब निकलीं, दिवाली का स्टॉक, बाकी रकम अगले सोमवार को देनी है',
  Bengali:
    'বাসমতি চাল 25 কেজি, সরষের তেল দুই টিন, সন্ধ্যায় রমেশ মাল পৌঁছে দিয়েছে, চেকে টাকা দেওয়া হল, তিন বস্তা নষ্ট ছিল, পুজোর মাল, বাকি টাকা আগামী সোমবার দিতে হবে',
  Punjabi:
    'ਬਾਸਮਤੀ ਚੌਲ 25 ਕਿਲੋ, ਸਰ੍ਹੋਂ ਦੇ ਤੇਲ ਦੇ ਦੋ ਪੀਪੇ, ਸ਼ਾਮ ਨੂੰ ਰਮੇਸ਼ ਮਾਲ ਦੇ ਗਿਆ, ਚੈੱਕ ਰਾਹੀਂ ਭੁਗਤਾਨ ਕੀਤਾ, ਤਿੰਨ ਬੋਰੀਆਂ ਖਰਾਬ ਨਿਕਲੀਆਂ, ਦੀਵਾਲੀ ਦਾ ਮਾਲ, ਬਾਕੀ ਰਕਮ ਅਗਲੇ ਸੋਮਵਾਰ ਦੇਣੀ ਹੈ',
  Gujarati:
    'બાસમતી ચોખા 25 કિલો, સીંગતેલના બે ડબ્બા, સાંજે રમેશ માલ આપી ગયો, ચેકથી ચુકવણી કરી, ત્રણ ગુણી ખરાબ નીકળી, દિવાળીનો માલ, બાકીની રકમ આવતા સોમવારે આપવાની છે',
  Odia: 'ବାସୁମତୀ ଚାଉଳ 25 କିଲୋ, ସୋରିଷ ତେଲ ଦୁଇ ଟିଣ, ସନ୍ଧ୍ୟାରେ ରମେଶ ମାଲ ଦେଇଗଲା, ଚେକରେ ଟଙ୍କା ଦିଆଗଲା, ତିନି ବସ୍ତା ଖରାପ ଥିଲା, ପୂଜା ପାଇଁ ମାଲ, ବାକି ଟଙ୍କା ଆସନ୍ତା ସୋମବାର ଦିଆଯିବ',
  Tamil:
    'பாசுமதி அரிசி 25 கிலோ, கடலை எண்ணெய் இரண்டு டின், மாலையில் ரமேஷ் கொண்டு வந்தார், காசோலை மூலம் செலுத்தப்பட்டது, மூன்று மூட்டைகள் சேதம், தீபாவளி சரக்கு, மீதித் தொகை அடுத்த திங்கள் தர வேண்டும்',
  Telugu:
    'బాస్మతి బియ్యం 25 కిలోలు, వేరుశనగ నూనె రెండు డబ్బాలు, సాయంత్రం రమేష్ సరుకు తెచ్చాడు, చెక్కు ద్వారా చెల్లించాము, మూడు బస్తాలు పాడయ్యాయి, దీపావళి సరుకు, మిగిలిన మొత్తం వచ్చే సోమవారం ఇవ్వాలి',
  Kannada:
    'ಬಾಸ್ಮತಿ ಅಕ್ಕಿ 25 ಕೆಜಿ, ಕಡಲೆ ಎಣ್ಣೆ ಎರಡು ಡಬ್ಬ, ಸಂಜೆ ರಮೇಶ್ ಸರಕು ತಂದರು, ಚೆಕ್ ಮೂಲಕ ಪಾವತಿಸಲಾಗಿದೆ, ಮೂರು ಚೀಲ ಹಾಳಾಗಿವೆ, ದೀಪಾವಳಿ ಸರಕು, ಉಳಿದ ಹಣವನ್ನು ಮುಂದಿನ ಸೋಮವಾರ ಕೊಡಬೇಕು',
  Malayalam:
    'ബസ്മതി അരി 25 കിലോ, വെളിച്ചെണ്ണ രണ്ട് ടിൻ, വൈകുന്നേരം രമേശ് സാധനം എത്തിച്ചു, ചെക്ക് വഴി പണം നൽകി, മൂന്ന് ചാക്ക് കേടായിരുന്നു, ഓണത്തിനുള്ള സ്റ്റോക്ക്, ബാക്കി തുക അടുത്ത തിങ്കളാഴ്ച കൊടുക്കണം',
};

/** Gives whole numbers below a limit, and the same ones in every run. */
function seededRandom() {
  let state = 20270107;
  return limit => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
}

/** Phrases in any order, cut at a word to between 30 and 120 characters. */
function aNote(phrases, random) {
  const text = Array.from(
    { length: 12 },
    () => phrases[random(phrases.length)],
  ).join(', ');
  const leastLength = 30 + random(76);
  return text.slice(0, text.indexOf(' ', leastLength));
}

export function entriesNotedIn(language, { count, hasReferences }) {
  const phrases = language.split(', ');
  const random = seededRandom();
  return Array.from({ length: count }, (_, index) => {
    const isPayment = index % 3 === 2;
    const anEntry = isPayment ? aPayment : aPurchase;
    const reference = isPayment
      ? `UPI/4123${random(1e8)}`
      : `INV-2026-${random(1e4)}`;
    return anEntry(1 + random(25_000_00), '2026-06-15', {
      note: aNote(phrases, random),
      reference: hasReferences ? reference : null,
    });
  });
}
