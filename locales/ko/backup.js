export default {
  "backup": {
    "exportTitle": "백업",
    "exportBody": "상품, 이미지, 판매, 예약, 경비, 설정을 파일 하나에 저장합니다.",
    "private": "이 파일은 다른 사람에게 주지 마세요. 판매 내역과 예약 페이지·크레딧을 옮기는 키가 들어 있습니다.",
    "export": "백업 내보내기",
    "exporting": "백업을 만드는 중…",
    "restoreTitle": "복원",
    "restoreBody": "이 기기의 모든 데이터를 파일 내용으로 바꿉니다. 먼저 파일을 검사한 뒤 확인을 요청합니다.",
    "restore": "파일에서 복원",
    "checking": "파일을 검사하는 중…",
    "restoring": "복원하는 중…",
    "restored": "복원했습니다.",
    "unchanged": "현재 데이터는 바뀌지 않았습니다.",
    "confirm": {
      "title": "모든 데이터를 바꿀까요?",
      "file": "{{name}}({{date}} 저장)",
      "counts": "상품 {{items}}개, 판매 {{sales}}건",
      "safety": "현재 데이터는 ‘복원 전 사본’으로 이 기기에 남습니다. 계산 중인 장바구니는 지워집니다.",
      "unsent": "미전송 판매가 {{unsent}}건 있습니다. 이 파일에 없는 판매는 전송되지 않습니다. 먼저 인터넷에 연결해 전송하세요.",
      "helping": "돕고 있는 공유 세션에서 나가게 됩니다.",
      "action": "바꾸기"
    },
    "copies": {
      "title": "복원 전 사본",
      "before": "{{date}} 복원 직전",
      "restore": "되돌리기",
      "save": "{{date}} 사본을 파일로 저장"
    },
    "move": {
      "title": "기기 변경",
      "body": "다른 기기의 백업을 복원한 뒤 예약 페이지와 크레딧을 이 기기로 옮길 수 있습니다. 인터넷 연결이 필요합니다.",
      "action": "이 기기로 옮기기",
      "confirmTitle": "예약 페이지와 크레딧을 이 기기로 옮길까요?",
      "confirmBody": "이전 기기에서는 예약 페이지, 스태프 공유, 크레딧을 더 이상 쓸 수 없습니다.",
      "done": "이 기기로 옮겼습니다"
    }
  },
  "errors": {
    "backupForeign": "이 앱의 백업 파일이 아닙니다. 내보낸 .json 파일(UTF-8)을 선택하세요.",
    "backupNewer": "더 새로운 버전의 앱에서 만든 파일입니다. 먼저 앱을 업데이트하세요.",
    "backupTooLarge": "백업이 한도인 {{max}} MB를 넘습니다.",
    "backupTruncated": "파일이 중간에 잘렸습니다. 다시 복사하거나 내려받으세요.",
    "backupMalformed": "파일이 손상되었거나 UTF-8로 저장되지 않았습니다.",
    "backupIncomplete": "파일의 ‘{{section}}’ 부분이 없거나 올바르지 않습니다.",
    "backupValue": "‘{{section}}’의 {{number}}번째 기록에서 ‘{{field}}’ 값이 올바르지 않습니다.",
    "backupSums": "{{number}}번째 판매의 금액 또는 날짜가 맞지 않습니다.",
    "backupDuplicate": "‘{{section}}’의 {{number}}번째 기록이 중복됩니다.",
    "backupReference": "‘{{section}}’의 {{number}}번째 기록에서 ‘{{field}}’ 값이 파일에 없는 데이터를 가리킵니다."
  }
};
