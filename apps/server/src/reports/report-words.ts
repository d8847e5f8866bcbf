import { LANGUAGES, type Language } from '@field-service/domain';

/** Each in the order of `LANGUAGES`. The translations are model-written. */
const WORDS = {
  title: ['Service report', 'सर्विस रिपोर्ट', 'সার্ভিস রিপোর্ট', 'சேவை அறிக்கை', 'Informe de servicio'],
  result: ['Result', 'नतीजा', 'ফলাফল', 'விளைவு', 'Resultado'],
  failed: [
    'The work could not be done.',
    'काम नहीं हो सका।',
    'কাজ করা যায়নি।',
    'வேலையைச் செய்ய முடியவில்லை.',
    'No se pudo hacer el trabajo.',
  ],
  distance: ['Distance from the outlet', 'दुकान से दूरी', 'দোকান থেকে দূরত্ব', 'கடையிலிருந்து தூரம்', 'Distancia a la tienda'],
  offSite: ['Off site', 'दुकान से दूर', 'দোকান থেকে দূরে', 'கடையிலிருந்து தொலைவில்', 'Fuera del sitio'],
  healthy: ['Healthy range', 'सही सीमा', 'স্বাভাবিক সীমা', 'இயல்பான வரம்பு', 'Rango normal'],
  newUnit: ['New unit', 'नई यूनिट', 'নতুন ইউনিট', 'புதிய யூனிட்', 'Equipo nuevo'],
  void: ['Reversed', 'वापस लिया गया', 'বাতিল', 'திரும்பப் பெறப்பட்டது', 'Revertido'],
  outlet: ['Outlet', 'दुकान', 'দোকান', 'கடை', 'Tienda'],
  address: ['Address', 'पता', 'ঠিকানা', 'முகவரி', 'Dirección'],
  unit: ['Unit', 'यूनिट', 'ইউনিট', 'யூனிட்', 'Equipo'],
  technician: ['Technician', 'टेक्नीशियन', 'টেকনিশিয়ান', 'டெக்னீஷியன்', 'Técnico'],
  time: ['Time of the visit', 'विज़िट का समय', 'ভিজিটের সময়', 'வருகை நேரம்', 'Hora de la visita'],
  before: ['Before', 'पहले', 'আগে', 'முன்', 'Antes'],
  after: ['After', 'बाद में', 'পরে', 'பின்', 'Después'],
  ticked: ['Yes', 'हाँ', 'হ্যাঁ', 'ஆம்', 'Sí'],
  voice: ['Voice note', 'वॉइस नोट', 'ভয়েস নোট', 'குரல் குறிப்பு', 'Nota de voz'],
  unreadable: [
    'This picture cannot be shown',
    'यह फ़ोटो दिखाई नहीं जा सकती',
    'এই ছবি দেখানো যাচ্ছে না',
    'இந்தப் படத்தைக் காட்ட முடியவில்லை',
    'No se puede mostrar esta imagen',
  ],
  decision: ['Decision', 'फ़ैसला', 'সিদ্ধান্ত', 'முடிவு', 'Decisión'],
  approved: ['Approved', 'मंज़ूर', 'মঞ্জুর', 'ஏற்கப்பட்டது', 'Aprobado'],
  returned: ['Returned', 'लौटाया गया', 'ফেরত দেওয়া হয়েছে', 'திருப்பப்பட்டது', 'Devuelto'],
  reversed: [
    'This approval was later reversed.',
    'यह मंज़ूरी बाद में वापस ले ली गई।',
    'এই মঞ্জুরি পরে বাতিল করা হয়েছে।',
    'இந்த ஒப்புதல் பின்னர் திரும்பப் பெறப்பட்டது.',
    'Esta aprobación se revirtió después.',
  ],
  chain: ['Audit chain hash', 'ऑडिट चेन हैश', 'অডিট চেইন হ্যাশ', 'தணிக்கைச் சங்கிலி ஹாஷ்', 'Hash de la cadena de auditoría'],
  recce: ['Site survey', 'साइट सर्वे', 'সাইট সার্ভে', 'இட ஆய்வு', 'Inspección del sitio'],
  installation: ['Installation', 'इंस्टॉलेशन', 'ইনস্টলেশন', 'நிறுவல்', 'Instalación'],
  deployment: ['Deployment', 'डिप्लॉयमेंट', 'ডিপ্লয়মেন্ট', 'பயன்பாட்டுத் தொடக்கம்', 'Puesta en marcha'],
  amc: ['AMC', 'AMC', 'AMC', 'AMC', 'Mantenimiento'],
  changeover: ['Changeover', 'चेंजओवर', 'চেঞ্জওভার', 'மாற்றம்', 'Cambio de imagen'],
  refurbishment: ['Refurbishment', 'नवीनीकरण', 'সংস্কার', 'புதுப்பித்தல்', 'Reacondicionamiento'],
  relocation: ['Relocation', 'जगह बदलना', 'স্থানান্তর', 'இடமாற்றம்', 'Traslado'],
  replacement: ['Replacement', 'रिप्लेसमेंट', 'রিপ্লেসমেন্ট', 'மாற்றீடு', 'Reemplazo'],
} satisfies Record<string, [english: string, ...others: string[]]>;

export function reportWords(language: Language): (word: keyof typeof WORDS) => string {
  const place = Object.keys(LANGUAGES).indexOf(language);
  return (word) => WORDS[word][place] ?? WORDS[word][0];
}
