import type { Random } from "./random";

export const split = (words: string) => words.trim().split(/\s+/);

/** Roughly by how often issues use them. */
const PLAIN = split(`the to a is in and of it this I that for not with be on if we when as but can
  are you should an have or from by was would so there at will no does do also only which just now
  all like think use after some same see then more new one what here need any get still has could
  because don't it's I'm doesn't can't work works using before other first why how about into again
  out up make way try seems good sure case looks since than these they them our your my been being
  change issue error fix test version add problem code set run file user time thanks please maybe
  instead without already even both each every never always however though probably actually
  expected actual behavior steps reproduce result example following above below current previous
  latest next last wrong right better possible different missing broken empty invalid slow fast
  large small long short open close show hide start stop fails failed happens found removed added
  updated fixed tested tried getting running working called returns means want know keep look take
  help agree suggest prefer consider avoid allow support require depend handle check note reason`);

const STEMS = split(`build cache config window request server client value type list path node
  module package release branch commit merge review patch crash memory thread lock queue event
  message button dialog menu screen layout render theme font icon image input output field form
  table row column index query search filter sort page link route token session account login
  password key secret socket stream buffer packet header body parser syntax format encode string
  number array object class method function callback promise timer clock date locale plugin script
  shell command flag option setting default log trace debug warning panic stack heap pointer frame
  driver device kernel process worker task job batch pool store record schema migration backup
  archive folder upload download sync network proxy host port address domain cookie browser tab
  editor cursor scroll focus click touch gesture keyboard clipboard preview export import bundle
  compile target platform library runtime context state status action handler hook signal channel
  limit size count offset range scale color border margin label title text document template widget
  panel view model graph tree map hash digest block chunk segment shard replica cluster metric alert
  report profile sample snapshot timeout retry permission policy role group member project workspace`);

const BEGINNINGS = ["", "", "re", "un", "pre", "sub", "auto", "de", "multi"];
const ENDINGS = ["s", "ed", "ing", "er", "able", "less", "ize"];
const ONSETS = split("t s r l m n c d p b f g h v k w z j st tr pl ch sh br gr th qu x y cl");
const RHYMES = split("a e i o u an en in on er ar or el al is us et ic um ex ia oo ay ol it");
const JOINTS = ["", "", "_", "", "-", "", ".", "", "::"];

/** What real prose has here and there. */
const ODDITIES = split(`café naïve résumé Ångström façade Müller señal Łódź São ошибка окно 日本語
  テスト 한글 🎉 👍 🐛 🚀 :tada: :+1: :smile: e.g. i.e. C++ x86_64 UTF-8 <char> -> => && 100% (optional)`);

const COMMON_HANZI = Array.from(
  "的是不了在有我这个一中为上们到时要以会可出也能就对没后用请问题错误版本文件配置运行安装更新功能支持使用无法显示数据服务器连接失败页面加载内存启动程序代码测试修复建议需要设置系统环境日志返回结果方法参数类型接口调用异常如果但已经现发生正常应该怎么解决谢谢希望增加优化性能网络请求下载窗口打开关闭保存删除输入输出选择默认编译依赖升级用户登录权限缓存同步搜索列表图片字体",
);

export const capital = (word: string) => word[0]!.toUpperCase() + word.slice(1);

/** Takes successive digits of a number, each in the base of the list that it picks from. */
class Digits {
  constructor(private rest: number) {}

  take<Item>(items: readonly Item[]): Item {
    const item = items[this.rest % items.length]!;
    this.rest = Math.floor(this.rest / items.length);
    return item;
  }

  left(): boolean {
    return this.rest > 0;
  }
}

/** Inflections, compounds and coined names: rare words share parts with common ones, as real ones do. */
function rareWord(rank: number): string {
  const digits = new Digits(rank);
  const kind = digits.take(["derived", "coined", "compound", "coined"]);
  let word = kind === "coined" ? "" : digits.take(STEMS);
  if (kind === "compound") {
    const joint = digits.take(JOINTS);
    do word += joint ? joint + digits.take(STEMS) : capital(digits.take(STEMS));
    while (digits.left());
    return word;
  }
  if (kind === "derived") {
    const ending = digits.take(ENDINGS);
    word = digits.take(BEGINNINGS) + (ending === "s" ? word : word.replace(/e$/, "")) + ending;
  }
  while (digits.left()) word += digits.take(ONSETS) + digits.take(RHYMES);
  return word || "id";
}

const FREQUENT_RARE_WORDS = 1 << 14;

/** An endless vocabulary: the more text is drawn, the more words it has, as by Heaps' law. */
export class Words {
  private readonly known: string[];

  constructor(private readonly random: Random) {
    this.known = random.several(FREQUENT_RARE_WORDS, rareWord);
  }

  /** A word of the trade, rare more often than not. */
  name(): string {
    const rank = Math.floor(1400 * ((1 - this.random.next()) ** -1.8 - 1)) % 2 ** 31;
    return this.known[rank] ?? rareWord(rank);
  }

  stem(): string {
    return this.random.favour(STEMS);
  }

  word(): string {
    const roll = this.random.next();
    if (roll < 0.6) return this.random.favour(PLAIN);
    if (roll < 0.78) return this.stem();
    return roll < 0.996 ? this.name() : this.random.pick(ODDITIES);
  }

  phrase(length: number): string {
    return capital(this.random.several(length, () => this.word()).join(" "));
  }

  /** Chinese has no spaces, so a clause is one run of characters. */
  chineseClause(): string {
    const { random } = this;
    const pieces = random.several(random.between(3, 9), () => {
      if (random.chance(0.06)) return this.name();
      if (random.chance(0.15))
        return String.fromCharCode(0x4e00 + 5 * Math.floor(4000 ** random.next()));
      const at = random.between(0, COMMON_HANZI.length - 2);
      return COMMON_HANZI[at]! + COMMON_HANZI[at + 1]!;
    });
    return pieces.join("");
  }
}
