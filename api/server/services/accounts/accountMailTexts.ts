import type { MailPurpose } from '@sumbi/core/accounts/mailLinks';
import type { Locale } from '@sumbi/core/contract/fields';
import { HOUR_MS, MINUTE_MS } from '@sumbi/core/time/calendar';
import { composeMail } from '../mail/composeMail';
import type { Mail } from '../mail/mailQueue';

interface MailTexts {
  purposes: Record<MailPurpose, { subject: string; linkLead: string }>;
  codeLead: string;
  formatFooter(lifetime: string): string;
}

const MAIL_TEXTS: Record<Locale, MailTexts> = {
  en: {
    purposes: {
      sign_in: { subject: 'Sign in to Sumbi', linkLead: 'Open this link to sign in to Sumbi:' },
      confirm_email: {
        subject: 'Confirm your e-mail address for Sumbi',
        linkLead: 'Welcome aboard. Open this link to confirm your address:',
      },
      reset_password: {
        subject: 'Set a new Sumbi password',
        linkLead: 'Open this link to choose a new password:',
      },
    },
    codeLead: 'Or enter this code in the app:',
    formatFooter: (lifetime) =>
      `The link and the code work once, for ${lifetime}. Don’t share them. If you didn’t ask for this e-mail, you can ignore it.`,
  },
  ko: {
    purposes: {
      sign_in: { subject: '숨비 로그인', linkLead: '아래 링크를 열면 숨비에 로그인돼요.' },
      confirm_email: {
        subject: '숨비 이메일 주소를 인증해 주세요',
        linkLead: '숨비에 오신 것을 환영해요. 아래 링크를 열어 이메일 주소를 인증해 주세요.',
      },
      reset_password: {
        subject: '숨비 비밀번호 재설정',
        linkLead: '아래 링크를 열어 새 비밀번호를 정해 주세요.',
      },
    },
    codeLead: '앱에 이 코드를 입력해도 돼요.',
    formatFooter: (lifetime) =>
      `링크와 코드는 ${lifetime} 동안 한 번만 쓸 수 있어요. 다른 사람에게 알려 주지 마세요. 요청한 적이 없다면 이 메일은 무시해도 돼요.`,
  },
  ja: {
    purposes: {
      sign_in: {
        subject: 'Sumbiにログイン',
        linkLead: '次のリンクを開くとSumbiにログインできます。',
      },
      confirm_email: {
        subject: 'Sumbiのメールアドレスを確認してください',
        linkLead: 'Sumbiへようこそ。次のリンクを開いてメールアドレスを確認してください。',
      },
      reset_password: {
        subject: 'Sumbiのパスワード再設定',
        linkLead: '次のリンクを開いて新しいパスワードを設定してください。',
      },
    },
    codeLead: 'アプリに次のコードを入力することもできます。',
    formatFooter: (lifetime) =>
      `リンクとコードの有効期限は${lifetime}で、1回だけ使えます。他の人には教えないでください。お心当たりがない場合は、このメールを破棄してください。`,
  },
  zh: {
    purposes: {
      sign_in: { subject: '登录 Sumbi', linkLead: '打开以下链接即可登录 Sumbi：' },
      confirm_email: {
        subject: '请验证你的 Sumbi 邮箱',
        linkLead: '欢迎加入 Sumbi。请打开以下链接验证邮箱：',
      },
      reset_password: { subject: '重设 Sumbi 密码', linkLead: '打开以下链接设置新密码：' },
    },
    codeLead: '也可以在应用中输入验证码：',
    formatFooter: (lifetime) =>
      `链接和验证码${lifetime}内有效，仅可使用一次，请勿告诉他人。如果不是你本人操作，请忽略此邮件。`,
  },
};

function formatLifetime(lifetimeMs: number, locale: Locale): string {
  const [unit, unitMs] = lifetimeMs >= HOUR_MS ? ['hour', HOUR_MS] : ['minute', MINUTE_MS];
  const format = new Intl.NumberFormat(locale, { style: 'unit', unit, unitDisplay: 'long' });
  return format.format(lifetimeMs / unitMs);
}

export function composeAccountMail(
  purpose: MailPurpose,
  locale: Locale,
  { to, link, code, lifetimeMs }: { to: string; link: string; code: string; lifetimeMs: number },
): Mail {
  const { purposes, codeLead, formatFooter } = MAIL_TEXTS[locale];
  const { subject, linkLead } = purposes[purpose];
  const footer = formatFooter(formatLifetime(lifetimeMs, locale));
  return composeMail(to, subject, [[linkLead, link], [codeLead, code], [footer]]);
}
