export default {
  "checklist": {
    "progress": "{{total}}개 중 {{done}}개 준비됨",
    "label": "준비물 추가",
    "add": "추가",
    "delete": "‘{{label}}’ 삭제",
    "deleteTitle": "‘{{label}}’ 항목을 삭제할까요?",
    "reset": "체크 모두 해제",
    "emptyTitle": "목록이 비어 있습니다",
    "emptyBody": "아래 칸에서 당일 준비물을 추가하세요.",
    "starter": {
      "ticket": "서클 입장권",
      "stock": "판매 물품과 견본지",
      "change": "거스름돈(100엔·500엔·1,000엔)",
      "cashBox": "동전 케이스와 트레이",
      "menu": "메뉴판과 가격표",
      "cloth": "테이블보",
      "poster": "포스터와 거치대",
      "tools": "테이프, 커터, 펜",
      "battery": "보조 배터리와 케이블",
      "food": "음료와 간식",
      "bags": "쓰레기봉투",
      "labels": "반송용 택배 송장"
    }
  }
};
