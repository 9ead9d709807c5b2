// The words that people type around the name of a medicine, a condition or an allergen.

const SMALL_WORDS = `_a_, _an_, _the_, _i_, _m_, _s_, _am_, _have_, _my_, _of_, _to_, _in_, _on_,
  _at_, _as_, _for_, _per_, _with_, _and_, _or_, _de_, _del_, _la_, _las_, _el_, _los_, _al_, _por_,
  _con_, _en_, _un_, _una_, _le_, _les_, _l_, _du_, _des_, _au_, _aux_, _par_, _une_, _der_, _die_,
  _das_, _pro_, _mit_, _bei_, _di_, _il_, _alla_, _alle_, _ai_, _da_, _do_, _ao_, _com_, _uma_, _в_,
  _на_, _по_, _с_, _у_, _меня_, _في_, _من_, _مع_, _की_, _का_, _के_, _में_, _से_, _को_, _है_, _の_, _を_`;

export const DOSE_FILLERS = `${SMALL_WORDS}, _mg_, _mcg_, _µg_, _ug_, _g_, _ml_, _iu_, _ui_, _ie_,
  _x_, _unit_, _units_, milligram, microgram, tablet, _tab_, _tabs_, capsul, _caps_, _dose, _daily_,
  _day_, _days_, _once_, _twice_, _one_, _two_, _three_, _half_, _times_, _every_, _each_, _week,
  _hour, _morning, _evening, _night, bedtime, _pm_, _needed_, _when_, _take_, _taking_, _before_,
  _after_, _meal, _food_, _breakfast_, _oral, _prn_, _od_, _bd_, _bid_, _tid_, _tds_, _qd_, _qid_,
  _po_, comprim, compress, _gélule, _kapsel, _día_, _diari, _cada_, _vez_, _veces_, _vezes_,
  _mañana_, _noche_, _manhã_, _noite_, _hora, _jour, _fois_, _matin_, _soir_, _täglich_, _tag_,
  _mal_, _einmal_, _zweimal_, _morgens_, _abends_, _giorno_, _volta_, _volte_, _sera_, _мг_, _мкг_,
  _мл_, _ед_, таблет, капсул, _раз_, _раза_, _день_, _сутки_, _утром_, _вечером_, _ملغ, _مغ_, _مجم_,
  _ملجم_, _قرص_, _أقراص_, _حبة_, _يوميا_, _مرة_, _مرتين_, 錠, カプセル, ミリグラム, 毎日, _日_,
  _回_, 片_, 胶囊, 毫克, 每天, 每日, 一次, 两次, _次_, _정_, _알_, _캡슐_, _밀리그램_, _하루_,
  _매일_, _회_, _मिग्रा_, _एमजी_, _गोली_, _टैबलेट_, _रोज, _दिन_, _बार_`;

/** Salts and forms. Alone, some of them are a medicine of their own. */
export const MEDICINE_QUALIFIERS = `_sodium_, _potassium_, _calcium_, _magnesium_, hydrochlorid,
  _hcl_, _besylat, _besilat, _maleat, _mesylat, _mesilat, _sulfat, _sulphat, _carbonat, _citrat,
  _phosphat, _tartrat, _hyclat, _monohydrat, _cilexetil_, _medoxomil_, _erbumin, _arginin, _acid,
  _er_, _xr_, _xl_, _sr_, _cr_, _mr_, _ec_, _extended_, _modified_, _slow_, _release_, _retard_,
  _forte_, _extra_, _strength_, _low_, _baby_, _pill, _patch, _injection, _pen_, _glargin, _lispro_,
  _aspart_, _detemir_, _degludec_, _carbidopa_, _benserazid, _sódic, _sodique_, _potásic, _potassic,
  _potassique_, _cálcic, clorhidrato, cloridrato, chlorhydrate, _natrium_, _kalium_, _натри, _кали,
  _кальци, гидрохлорид, _карбонат, _кислота_, _карбидопа_, صوديوم, بوتاسيوم, _كربونات_, カリウム,
  ナトリウム, カルシウム, 塩酸塩, ベシル酸塩, マレイン酸塩, 炭酸, 钠, 钾, 钙, 盐酸, 苯磺酸, 马来酸,
  碳酸, 缓释, 控释, 肠溶, 注射液, _나트륨_, _칼륨_, _칼슘_, _염산염_, सोडियम, पोटेशियम`;

export const CONDITION_FILLERS = `${SMALL_WORDS}, _type_, _typ_, _tipo_, _ii_, _iii_, _iv_, _b_,
  _stage_, _stad, _estadio_, _chroni, _crónic, _mild_, _severe_, _early_, _disease_, _deficien,
  _déficit_, _mellit, _hereditar, _week, _month, _trimest, _first_, _second_, _third_, _st_, _nd_,
  _rd_, _th_, _pre_, _failure_, _insuffi, _insufici, _enfermedad_, _estoy_, _semana, _arteri,
  _maladie_, _semaine, _mangel_, _woche, _malattia_, _carenza_, _doença_, _сахарный_, _тип,
  _хроническ, _стади, _дефицит_, _артериальн, _болезнь_, _недел, _مرض_, _داء_, _النوع_, _الأول_,
  _الثاني_, مزمن, _نقص_, _الدم, _بيلة_, 型, 慢性, 病_, 症_, 中_, 期_, 欠損, 缺乏, _二, _週, _周_,
  _제_, _형_, _만성_, _결핍, _중_, _주_, _टाइप_, _रोग_, _बीमारी_, _कमी_`;

export const ALLERGY_FILLERS = `${SMALL_WORDS}, allerg, alerg, intoleran, intolleran, _sensitiv,
  _severe_, _mild_, _all_, _any_, _no_, _free_, _products_, unverträglich, _gegen_, _sin_, _sans_,
  _senza_, _sem_, _ohne_, аллерги, непереносимост, _без_, _حساسية_, _الحساسية_, アレルギー, 不耐症,
  过敏, 過敏, 不耐受, _对, 알레르기, 알러지, एलर्जी`;

/** Words too broad to seek alone when they only describe a food, as in "poppy seeds". */
export const FOOD_QUALIFIERS = `_seed_, _seeds_, _oil_, _fruit_, _fruits_, _juice_, _powder_,
  _sauce_, _protein_, _milk_, _butter_, _raw_, _fresh_, _dried_, _cooked_, _red_, _green_, _black_,
  _white_, _whites_, _yellow_, _sweet_, _food_, _cow_, _cows_, _semilla, _graine, _semi_, _semente,
  _aceite_, _huile_, _olio_, _óleo_, _vaca_, _vache_, _семена_, _семечки_, _بذور_, _زيت_, _बीज_,
  _तेल_`;
